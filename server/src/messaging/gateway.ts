import { Type } from 'typebox';
import { defineGatewayOperation } from '../gateway/operation.js';

export const sendSms = defineGatewayOperation({
  method: 'POST',
  path: '/sms/messages',
  summary: 'Send a text message to an E.164 number',
  agency: 'sms',
  request: Type.Object({
    recipient: Type.String(),
    text: Type.String(),
    code: Type.Optional(Type.String({ description: 'The one-time code inside text, if any.' })),
  }),
  response: Type.Object({ messageId: Type.String() }),
});
