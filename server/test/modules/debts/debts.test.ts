import { expect, it } from 'vitest';
import { issueFine } from '../../../dev/simulator/police/fines.js';
import {
  createLinkedBill,
  createPaymentRequest,
  payBillElsewhere,
} from '../../support/payments.js';
import { startTestServer } from '../../support/test-server.js';
import { createUserWithVehicle } from '../../support/vehicles.js';

const server = await startTestServer();

async function createUserWithBillAndFine() {
  const { user, vehicle } = await createUserWithVehicle(server);
  issueFine(server.simulator, vehicle, 40_000);
  return { user, bill: await createLinkedBill(server, user, { amountDueFils: 22_900 }) };
}

it('lists a bill and a new fine as the items of one payment', async () => {
  const { user } = await createUserWithBillAndFine();
  const debts = (await user.get('/debts')).body.items;

  const items = debts.map(({ kind, refId, amountFils }) => ({ kind, refId, amountFils }));
  const payment = (await user.post('/payments', createPaymentRequest(items))).body;

  expect(payment).toMatchObject({ status: 'succeeded', totalFils: 62_900 });
});

it('leaves out a bill that was paid elsewhere', async () => {
  const { user, bill } = await createUserWithBillAndFine();

  payBillElsewhere(server, bill);

  expect((await user.get('/debts')).body.items).toMatchObject([{ kind: 'fine' }]);
});

it.each([
  ['police', 'bill'],
  ['electricity_water', 'fine'],
] as const)('leaves out and names %s during its outage', async (agency, remainingKind) => {
  const { user } = await createUserWithBillAndFine();
  await user.get('/debts');

  server.simulator.faults.set(agency, { mode: 'unavailable' });

  expect((await user.get('/debts')).body).toMatchObject({
    items: [{ kind: remainingKind }],
    unavailableAgencies: [agency],
  });
});
