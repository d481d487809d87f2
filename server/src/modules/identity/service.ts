import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors/api-error.js';
import { normalizeNationalId } from '../../input/identifiers.js';
import { computeHmac } from '../../utils/hmac.js';
import { issueCode } from '../auth/issue-code.js';
import type { CodeVerification } from '../auth/schemas.js';
import { verifyCode } from '../auth/verify-code.js';
import {
  createNotifications,
  type NotificationText,
} from '../notifications/create-notifications.js';
import { lockUser } from '../profile/repository.js';
import { deliverIdentityCode, findPerson } from './gateway.js';
import { lockIdentityOwner, replaceIdentity, type Identity } from './repository.js';
import type { IdentityCodeRequest, IssuedIdentityCode } from './schemas.js';

const IDENTITY_MOVED_TEXT: NotificationText = {
  title: { ar: 'وُثّقت هويتك في حساب آخر', en: 'Your ID was verified on another account' },
  body: {
    ar: 'أزلنا سجلاتك الرسمية من هذا الحساب. إن لم تكن أنت من فعل ذلك، فوثّق هويتك من جديد وتواصل مع جهة الهوية والإقامة.',
    en: 'We removed your official records from this account. If this was not you, verify your ID again and contact the identity agency.',
  },
};

export function hashNationalId(secret: string, nationalId: string): Buffer {
  return computeHmac(secret, 'national_id', nationalId);
}

/** A code's identifier is stored until the code is used, so it holds the ID's hash only. */
function serializeIdentity({ nationalIdHash, subjectId, isNational }: Identity): string {
  return JSON.stringify([nationalIdHash.toString('base64'), subjectId, isNational]);
}

function parseIdentity(identifier: string): Identity {
  const [encodedHash, subjectId, isNational] = JSON.parse(identifier) as [string, string, boolean];
  return { nationalIdHash: Buffer.from(encodedHash, 'base64'), subjectId, isNational };
}

export async function sendIdentityCode(
  dependencies: Dependencies,
  request: IdentityCodeRequest & { userId: string; ipAddress: string },
): Promise<IssuedIdentityCode> {
  const { agencyGateway, config } = dependencies;
  const { userId, ipAddress, language = 'en' } = request;
  const nationalId = normalizeNationalId(request.nationalId);
  const { person } = await agencyGateway.call(findPerson, { nationalId });
  if (!person) {
    throw new ApiError('national_id_not_found', 'The identity agency does not know nationalId');
  }

  const { subjectId, isNational, maskedMobile } = person;
  const nationalIdHash = hashNationalId(config.HMAC_SECRET, nationalId);
  const identifier = serializeIdentity({ nationalIdHash, subjectId, isNational });
  const issuedCode = await issueCode(
    dependencies,
    { scope: { purpose: 'identity', userId }, identifier, language, ipAddress },
    async (code) => {
      const delivery = await agencyGateway.call(deliverIdentityCode, { subjectId, code, language });
      if (!delivery.isSent) {
        throw new ApiError('code_delivery_failed', 'The identity agency did not send the code');
      }
    },
  );
  return { ...issuedCode, maskedMobile };
}

/** Gives the user the identity that the code proves, taking it from any other account. */
export async function verifyIdentity(
  dependencies: Dependencies,
  userId: string,
  verification: CodeVerification,
): Promise<void> {
  const { database, clock, pushSender } = dependencies;
  const scope = { purpose: 'identity', userId } as const;
  const { identifier } = await verifyCode(dependencies, scope, verification);
  const identity = parseIdentity(identifier);

  await runTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    const ownerId = await lockIdentityOwner(transaction, identity.nationalIdHash);
    if (ownerId !== undefined && ownerId !== userId) {
      await replaceIdentity(transaction, ownerId, null);
      await createNotifications({ transaction, now: clock.now(), pushSender }, [
        { ...IDENTITY_MOVED_TEXT, userId: ownerId, kind: 'security', recordId: null },
      ]);
    }
    await replaceIdentity(transaction, userId, identity);
  });
}
