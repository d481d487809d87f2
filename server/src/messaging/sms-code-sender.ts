import type { AgencyGateway } from '../gateway/agency-gateway.js';
import type { CodeSender } from './code-sender.js';
import { sendSms } from './gateway.js';

export function createSmsCodeSender(agencyGateway: AgencyGateway): CodeSender {
  return {
    async sendMessage({ recipient, text, code }) {
      await agencyGateway.call(sendSms, { recipient, text, code });
    },
  };
}
