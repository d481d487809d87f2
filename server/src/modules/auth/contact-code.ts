import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors/api-error.js';
import type { ErrorCode } from '../../errors/error-codes.js';
import { normalizeContact } from '../../input/identifiers.js';
import type { Language, LocalizedText } from '../../schemas/common.js';
import type { CodeScope } from './code-policy.js';
import { issueCode } from './issue-code.js';
import type { IssuedCode } from './schemas.js';

export const CONTACT_CODE_ERROR_CODES: ErrorCode[] = [
  'identifier_invalid',
  'email_invalid',
  'mobile_invalid',
  'code_locked',
  'rate_limited',
  'code_delivery_failed',
];

const SUBJECT: LocalizedText = { ar: 'رمز التحقق من ليوان', en: 'Your Liwan code' };

function formatCodeText(code: string): LocalizedText {
  return {
    ar: `رمز التحقق من ليوان: ${code}\nالرمز صالح لمدة 10 دقائق. لا تشاركه مع أحد.`,
    en: `Your Liwan code is ${code}\nIt is valid for 10 minutes. Do not share it with anyone.`,
  };
}

interface ContactCodeRequest {
  scope: CodeScope;
  /** An email address or mobile number, as typed. */
  identifier: string;
  language?: Language;
  ipAddress: string;
}

export async function sendContactCode(
  dependencies: Dependencies,
  { scope, identifier, language = 'en', ipAddress }: ContactCodeRequest,
): Promise<IssuedCode> {
  const { channel, recipient } = normalizeContact(identifier);
  const target = { scope, identifier: recipient, language, ipAddress };

  return issueCode(dependencies, target, async (code) => {
    try {
      await dependencies.codeSenders[channel].sendMessage({
        recipient,
        code,
        subject: SUBJECT[language],
        text: formatCodeText(code)[language],
      });
    } catch (error) {
      dependencies.logger.error({ err: error, channel }, 'code delivery failed');
      throw new ApiError('code_delivery_failed', `The ${channel} sender rejected the message`);
    }
  });
}
