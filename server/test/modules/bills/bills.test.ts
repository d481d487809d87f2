import { expect, it } from 'vitest';
import {
  findProviderAccount,
  saveProviderAccount,
} from '../../../dev/simulator/providers/accounts.js';
import { searchBills } from '../../../src/modules/bills/gateway.js';
import { storeBills } from '../../../src/modules/bills/repository.js';
import { DAY_MS, MINUTE_MS } from '../../../src/utils/time.js';
import {
  createBillItem,
  createLinkedBill,
  createPaymentRequest,
  payBillElsewhere,
} from '../../support/payments.js';
import { startTestServer } from '../../support/test-server.js';

const server = await startTestServer();

it('lists a bill that was paid elsewhere as paid, under the same id', async () => {
  const user = await server.signIn();
  const bill = await createLinkedBill(server, user);

  payBillElsewhere(server, bill);

  expect((await user.get('/bills')).body.items).toMatchObject([
    { id: bill.id, status: 'paid', amountDueFils: 0, dueDate: '2027-03-25' },
  ]);
});

it('stops listing a paid bill after 30 days', async () => {
  const user = await server.signIn();
  payBillElsewhere(server, await createLinkedBill(server, user));

  server.clock.advance(29 * DAY_MS);
  expect((await user.get('/bills')).body.items).toHaveLength(1);
  server.clock.advance(DAY_MS);
  expect((await user.get('/bills')).body.items).toHaveLength(0);
});

it('removes a bill that its agency has withdrawn', async () => {
  const user = await server.signIn();
  const { provider, accountNumber } = await createLinkedBill(server, user);

  saveProviderAccount(server.simulator, { provider, accountNumber, bills: [] });
  server.clock.advance(MINUTE_MS);

  expect((await user.get('/bills')).body.items).toEqual([]);
});

it("returns an unavailable agency's stored bills with their original updatedAt", async () => {
  const user = await server.signIn();
  await createLinkedBill(server, user, { provider: 'telecom_a' });
  await createLinkedBill(server, user, { provider: 'municipality' });
  server.simulator.faults.set('telecom_a', { mode: 'unavailable' });
  server.clock.advance(MINUTE_MS);

  expect((await user.get('/bills')).body).toMatchObject({
    unavailableAgencies: ['telecom_a'],
    items: [
      { provider: 'telecom_a', updatedAt: '2027-03-15T06:00:00.000Z' },
      { provider: 'municipality', updatedAt: '2027-03-15T06:01:00.000Z' },
    ],
  });
});

it('calls the gateway once for several accounts of one provider', async () => {
  const user = await server.signIn();
  await createLinkedBill(server, user);
  await createLinkedBill(server, user);
  const initialCallCount = server.simulator.getCallCount(searchBills);

  await user.get('/bills');

  expect(server.simulator.getCallCount(searchBills)).toBe(initialCallCount + 1);
});

it('ignores a gateway response that is older than a payment', async () => {
  const user = await server.signIn();
  const bill = await createLinkedBill(server, user);
  const outdatedBills = findProviderAccount(server.simulator, bill).bills;
  await user.post('/payments', createPaymentRequest([createBillItem(bill)]));

  await storeBills(server.database, outdatedBills, server.clock.now());

  expect((await user.get('/home')).body.totalDueFils).toBe(0);
});
