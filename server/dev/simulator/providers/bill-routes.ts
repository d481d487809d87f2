import { Type } from 'typebox';
import { billIssued } from '../../../src/modules/bills/gateway.js';
import { Provider } from '../../../src/schemas/agencies.js';
import type { SimulatorRoutes } from '../start-simulator.js';
import { appendBills, findProviderAccount, NewBill } from './accounts.js';

const BillRequest = Type.Object({
  provider: Provider,
  accountNumber: Type.String(),
  ...NewBill.properties,
});

const billRoutes: SimulatorRoutes = async (server, { simulator }) => {
  server.post('/control/bills', { schema: { body: BillRequest } }, async ({ body }, reply) => {
    const account = findProviderAccount(simulator, body);
    const bill = account && appendBills(account, [body]).bills.at(-1);
    return bill
      ? simulator.events.publish(billIssued, bill)
      : reply.code(404).send({ code: 'account_not_found' });
  });
};

export default billRoutes;
