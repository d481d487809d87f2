import { Type } from 'typebox';
import { defineGatewayOperation } from '../../gateway/operation.js';
import { Provider } from '../../schemas/agencies.js';
import { Nullable } from '../../schemas/builders.js';
import { GatewayBill } from '../bills/gateway.js';

export const findAccount = defineGatewayOperation({
  method: 'POST',
  path: '/accounts/lookup',
  summary: "Verify an account number, and return the account's terms and current bills",
  request: Type.Object({ provider: Provider, accountNumber: Type.String() }),
  agency: (request) => request.provider,
  response: Type.Object({
    account: Nullable(
      Type.Object({ allowsPartial: Type.Boolean(), bills: Type.Array(GatewayBill) }),
    ),
  }),
});
