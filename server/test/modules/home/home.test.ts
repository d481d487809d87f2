import { expect, it } from 'vitest';
import { createLicence } from '../../../dev/simulator/economy/licences.js';
import { AGENCY_IDS } from '../../../src/schemas/agencies.js';
import { createUserWithDeadline } from '../../support/deadlines.js';
import { signInVerified } from '../../support/identity.js';
import { createLinkedBill } from '../../support/payments.js';
import { createApiClient, startTestServer } from '../../support/test-server.js';

const server = await startTestServer();
const { jobs } = server.app;

it('gives a guest no personal data', async () => {
  expect((await server.guest.get('/home')).body).toMatchObject({ user: null, totalDueFils: 0 });
});

it('rejects an expired token instead of answering as to a guest', async () => {
  expect((await createApiClient(server.app, 'expired').get('/home')).status).toBe(401);
});

it('answers in full while every agency hangs', async () => {
  const user = await server.signIn();
  await createLinkedBill(server, user, { amountDueFils: 61_240 });
  await createLinkedBill(server, user, { amountDueFils: 22_900 });
  await jobs.runOnce('refresh-home-prayer-times');
  await jobs.runOnce('refresh-home-weather');
  for (const agency of AGENCY_IDS) {
    server.simulator.faults.set(agency, { mode: 'timeout' });
  }

  const home = (await user.get('/home')).body;

  expect(home).toMatchObject({ totalDueFils: 84_140, dueBillCount: 2 });
  expect(home.weather.startsAt).toBe('2027-03-15T06:00:00.000Z');
  expect(home.prayerDays[0].date).toBe('2027-03-15');
});

it("adds the open fines of the user's vehicles to the total", async () => {
  const { user } = await createUserWithDeadline(server, 'fine', 10);
  await createLinkedBill(server, user, { amountDueFils: 22_900 });

  expect((await user.get('/home')).body).toMatchObject({
    totalDueFils: 52_900,
    dueBillCount: 1,
    dueFineCount: 1,
  });
});

it('lists the two most urgent deadlines', async () => {
  const user = await server.signIn();
  for (const dueDate of ['2027-03-30', '2027-03-10', '2027-03-20']) {
    await createLinkedBill(server, user, { dueDate });
  }

  const { deadlines } = (await user.get('/home')).body;

  expect(deadlines).toMatchObject([{ dueDate: '2027-03-10' }, { dueDate: '2027-03-20' }]);
});

it('gives the hash of the deadline list', async () => {
  const { user } = await createUserWithDeadline(server, 'bill', 10);

  const { deadlineListHash } = (await user.get('/home')).body;

  expect(deadlineListHash).toBe((await user.get('/deadlines')).body.hash);
});

it('stays under 8 KB for a user with many records and the longest texts', async () => {
  const user = await signInVerified(server);
  const longestText = '𠮷'.repeat(200);
  const tradeName = { ar: longestText, en: longestText };
  for (let index = 0; index < 100; index += 1) {
    createLicence(server.simulator, { subjectId: user.person.subjectId, tradeName });
  }
  await user.get('/licences');
  await user.patch('/me', { fullName: '𠮷'.repeat(100) });
  await jobs.runOnce('refresh-home-prayer-times');
  await jobs.runOnce('refresh-home-weather');

  const { body, headers } = await user.get('/home');

  expect(body.deadlines[0].subtitle).toEqual(tradeName);
  expect(Number(headers['content-length'])).toBeLessThan(8000);
});

it('continues the prayer days into the next month', async () => {
  server.clock.setTime('2027-03-31T18:00:00Z');
  await jobs.runOnce('refresh-home-prayer-times');

  expect((await server.guest.get('/home')).body.prayerDays[1].date).toBe('2027-04-01');
});

it('keeps the previous weather when a refresh fails', async () => {
  await jobs.runOnce('refresh-home-weather');
  server.simulator.faults.set('municipality', { mode: 'unavailable' });

  await expect(jobs.runOnce('refresh-home-weather')).rejects.toThrow('municipality');

  expect((await server.guest.get('/home')).body.weather).not.toBeNull();
});
