import { Type } from 'typebox';
import { expect, it, onTestFinished, vi } from 'vitest';
import { appendBills, createProviderAccount } from '../../../dev/simulator/providers/accounts.js';
import { buildApp } from '../../../src/app.js';
import { defineGatewayEvent } from '../../../src/gateway/event.js';
import { billIssued } from '../../../src/modules/bills/gateway.js';
import { createNotifications } from '../../../src/modules/notifications/create-notifications.js';
import { deliverEvent, runEventJob } from '../../support/gateway-events.js';
import { registerPhone } from '../../support/push.js';
import { startReplica } from '../../support/replica.js';
import { startTestServer, type TestUser } from '../../support/test-server.js';

const server = await startTestServer();

/** Links a new account to each of `users`, and returns a bill that is not yet issued on it. */
async function prepareBill(...users: TestUser[]) {
  const provider = 'municipality';
  const accountNumber = createProviderAccount(server.simulator, provider, []);
  for (const user of users) {
    await user.post('/linked-accounts', { provider, accountNumber });
  }
  const newBill = { amountDueFils: 12_500, dueDate: '2027-04-01' };
  return appendBills({ provider, accountNumber, bills: [] }, [newBill]).bills[0];
}

async function getUnreadCount(user: TestUser) {
  return (await user.get('/home')).body.unreadCount;
}

it('notifies each user who has linked the account of an issued bill, and no other', async () => {
  const users = [await server.signIn(), await server.signIn(), await server.signIn()];

  await deliverEvent(server, billIssued, await prepareBill(...users.slice(0, 2)));

  expect(await Promise.all(users.map(getUnreadCount))).toEqual([1, 1, 0]);
});

it("adds an issued bill to Home's total and to the bill list", async () => {
  const user = await server.signIn();

  await deliverEvent(server, billIssued, await prepareBill(user));

  expect((await user.get('/home')).body.totalDueFils).toBe(12_500);
  expect((await user.get('/bills')).body.items).toMatchObject([{ amountDueFils: 12_500 }]);
});

it('gives the pushes of an event only to the PushSender that buildApp received', async () => {
  const user = await server.signIn();
  const phone = await registerPhone(user);
  const sendMessages = vi.fn();
  const app = await buildApp({ ...server.app.dependencies, pushSender: { sendMessages } });
  onTestFinished(() => app.close());
  server.simulator.events.publish(billIssued, await prepareBill(user));

  await runEventJob({ app });

  expect(sendMessages.mock.lastCall[1]).toMatchObject([{ token: phone.token, kind: 'bill' }]);
  expect(await phone.pollMessages()).toEqual([]);
});

it('processes an event once when two replicas poll together', async () => {
  const user = await server.signIn();
  const replica = await startReplica(server);
  server.simulator.events.publish(billIssued, await prepareBill(user));

  await Promise.all([runEventJob(server), runEventJob(replica)]);

  expect(await getUnreadCount(user)).toBe(1);
});

it('does not repeat an event after a restart', async () => {
  const user = await server.signIn();
  await deliverEvent(server, billIssued, await prepareBill(user));

  await runEventJob(await startReplica(server));

  expect(await getUnreadCount(user)).toBe(1);
});

it.each([
  ['an invalid payload', 'bill_issued'],
  ['an unknown type', 'unknown_type'],
])('logs an event with %s and processes the next', async (_case, type) => {
  const user = await server.signIn();
  const { cursor } = server.simulator.events.publishUnchecked(type, { amountDueFils: 'none' });

  await deliverEvent(server, billIssued, await prepareBill(user));

  expect(await getUnreadCount(user)).toBe(1);
  expect(server.logLines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ msg: 'gateway event skipped', type, cursor }),
  );
});

it('stores nothing from a handler that fails', async () => {
  const user = await server.signIn();
  const failingEvent = defineGatewayEvent({
    type: 'failing',
    summary: '',
    payload: Type.Object({}),
  });
  const text = { ar: 'نص', en: 'Text' };
  server.app.gatewayEvents.subscribe(failingEvent, async (scope) => {
    await createNotifications(scope, [
      { userId: user.id, kind: 'bill', recordId: null, title: text, body: text },
    ]);
    throw new Error('The handler failed after its insert');
  });

  await deliverEvent(server, failingEvent, {});

  expect(await getUnreadCount(user)).toBe(0);
});

it('processes the events of an outage once the gateway answers again', async () => {
  const user = await server.signIn();
  server.simulator.faults.set('events', { mode: 'unavailable' });
  await deliverEvent(server, billIssued, await prepareBill(user));
  expect(await getUnreadCount(user)).toBe(0);

  server.simulator.faults.clear();
  await runEventJob(server);

  expect(await getUnreadCount(user)).toBe(1);
});
