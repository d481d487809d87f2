import { beforeEach, expect, it } from 'vitest';
import { createSingleUserRange } from '../../../src/modules/deadlines/user-ranges.js';
import { sendReminders } from '../../../src/modules/reminders/service.js';
import { getCityInstant } from '../../../src/utils/city-date.js';
import { DAY_MS, HOUR_MS } from '../../../src/utils/time.js';
import { createUserWithDeadline, resetDailyJobs } from '../../support/deadlines.js';
import { createBillItem, createLinkedBill, createPaymentRequest } from '../../support/payments.js';
import { registerPhone } from '../../support/push.js';
import { startReplica } from '../../support/replica.js';
import { startTestServer, type TestUser } from '../../support/test-server.js';

const server = await startTestServer();
const { clock, database } = server;

beforeEach(() => resetDailyJobs(server));

function runReminderJob({ jobs } = server.app) {
  return jobs.runOnce('send-reminders');
}

function runReminderJobAfter(durationMs: number) {
  clock.advance(durationMs);
  return runReminderJob();
}

function runReminderJobAt(cityTime: string) {
  clock.setTime(getCityInstant('2027-03-16', cityTime).toISOString());
  return runReminderJob();
}

async function listReminders(user: TestUser) {
  const { items } = (await user.get('/notifications')).body;
  return items.filter(({ kind }) => kind === 'deadline');
}

it.each([
  ['bill', [3, 0]],
  ['fine', [3, 0]],
  ['vaccination', [3, 0]],
  ['vehicle', [30, 7, 1]],
  ['visa', [30, 7, 1]],
  ['licence', [30, 7, 1]],
  ['tenancy', [100, 30, 7, 1]],
] as const)(
  'reminds of a %s with %j days left, and on no other day',
  async (type, expectedDays) => {
    const initialDaysLeft = expectedDays[0] + 1;
    const { user } = await createUserWithDeadline(server, type, initialDaysLeft);
    const dueTimeMs = clock.now().getTime() + initialDaysLeft * DAY_MS;

    let reminders = [];
    for (let daysLeft = initialDaysLeft; daysLeft >= -2; daysLeft -= 1) {
      await runReminderJob();
      // A daily request also keeps the session from expiring.
      reminders = await listReminders(user);
      clock.advance(DAY_MS);
    }

    const sentDays = reminders.map(({ createdAt }) => (dueTimeMs - Date.parse(createdAt)) / DAY_MS);
    expect(sentDays.toReversed()).toEqual(expectedDays);
  },
);

it.each([
  ['08:59', 0],
  ['09:00', 1],
  ['19:59', 1],
  ['20:00', 0],
])('at %s city time sends %i reminders', async (cityTime, expectedCount) => {
  const { user } = await createUserWithDeadline(server, 'bill', 3);

  await runReminderJobAt(cityTime);

  expect(await listReminders(user)).toHaveLength(expectedCount);
});

it('sends in the morning what it withheld at night', async () => {
  const { user } = await createUserWithDeadline(server, 'bill', 3);
  await runReminderJobAt('03:00');

  await runReminderJobAt('09:00');

  expect(await listReminders(user)).toHaveLength(1);
});

it('sends only the latest threshold after downtime', async () => {
  const { user } = await createUserWithDeadline(server, 'vehicle', 31);

  await runReminderJobAfter(26 * DAY_MS);
  await runReminderJobAfter(DAY_MS);

  expect(await listReminders(user)).toHaveLength(1);
});

it('sends once when two replicas run the job concurrently', async () => {
  const { user } = await createUserWithDeadline(server, 'bill', 3);
  const replica = await startReplica(server);

  await Promise.all([runReminderJob(), runReminderJob(replica.app)]);

  expect(await listReminders(user)).toHaveLength(1);
});

it('sends once when two runs overlap without the job lock', async () => {
  const { user } = await createUserWithDeadline(server, 'bill', 3);
  const sendToUser = () => sendReminders(server.app.dependencies, createSingleUserRange(user.id));

  await Promise.all([sendToUser(), sendToUser()]);

  expect(await listReminders(user)).toHaveLength(1);
});

it('reminds each user who has linked the account', async () => {
  const { user, record: bill } = await createUserWithDeadline(server, 'bill', 3);
  const otherUser = await server.signIn();
  const { provider, accountNumber } = bill;
  await otherUser.post('/linked-accounts', { provider, accountNumber });

  await runReminderJob();

  expect([...(await listReminders(user)), ...(await listReminders(otherUser))]).toHaveLength(2);
});

it('does not remind of a paid bill', async () => {
  const { user, record: bill } = await createUserWithDeadline(server, 'bill', 3);
  await user.post('/payments', createPaymentRequest([createBillItem(bill)]));

  await runReminderJob();

  expect(await listReminders(user)).toEqual([]);
});

it('reminds of a dose while earlier doses are overdue', async () => {
  const user = await server.signIn();
  await user.post('/children', { name: 'Sami', birthDate: '2026-03-18' });

  await runReminderJob();

  expect(await listReminders(user)).toHaveLength(1);
});

it('pushes a single reminder with its record', async () => {
  const { user, record } = await createUserWithDeadline(server, 'vehicle', 7);
  const phone = await registerPhone(user);

  await runReminderJob();

  expect(await phone.pollMessages()).toMatchObject([
    { kind: 'deadline', title: 'Vehicle renewal reminder', recordId: `vehicle:${record.id}` },
  ]);
});

it('merges the reminders of one day into one push', async () => {
  const { user } = await createUserWithDeadline(server, 'vehicle', 7);
  await createLinkedBill(server, user, { dueDate: '2027-03-15' });
  const phone = await registerPhone(user);

  await runReminderJob();

  expect(await listReminders(user)).toHaveLength(2);
  expect(await phone.pollMessages()).toMatchObject([
    { title: 'You have several deadlines coming up', recordId: null },
  ]);
});

it('sends no second push for a deadline that appears later that day', async () => {
  const { user } = await createUserWithDeadline(server, 'vehicle', 7);
  const phone = await registerPhone(user);
  await runReminderJob();
  await createLinkedBill(server, user, { dueDate: '2027-03-18' });

  await runReminderJobAfter(HOUR_MS);

  expect(await phone.pollMessages()).toHaveLength(1);
});

it('uses the inbox alone when the user has turned deadline pushes off', async () => {
  const { user } = await createUserWithDeadline(server, 'bill', 3);
  const phone = await registerPhone(user);
  await user.put('/notification-settings/deadline', { isPushEnabled: false });

  await runReminderJob();

  expect(await listReminders(user)).toHaveLength(1);
  expect(await phone.pollMessages()).toEqual([]);
});

it("gives a visa's expiry in both languages, without its holder", async () => {
  const { user } = await createUserWithDeadline(server, 'visa', 7);

  await runReminderJob();

  expect((await listReminders(user))[0].body).toEqual({
    ar: 'تنتهي صلاحية تأشيرة الإقامة في 22 مارس 2027.',
    en: 'Residency visa expires on 22 March 2027.',
  });
});

it('gives the last day for notice in the first reminder of a tenancy', async () => {
  const { user } = await createUserWithDeadline(server, 'tenancy', 100);

  await runReminderJob();

  expect((await listReminders(user))[0].body.en).toContain('by 25 March 2027');
});

it('deletes the record of a sent reminder once its due date has passed', async () => {
  const { user } = await createUserWithDeadline(server, 'bill', 0);
  await runReminderJob();

  await runReminderJobAfter(DAY_MS);

  const query = database.selectFrom('sentReminders').selectAll().where('userId', '=', user.id);
  expect(await query.execute()).toEqual([]);
});
