import { describe, expect, it } from 'vitest';
import { createRandomDigits } from '../../../dev/simulator/random.js';
import { TEST_LOGINS } from '../../../dev/test-logins.js';
import { visaApplicationStatusChanged } from '../../../src/modules/visas/gateway.js';
import type { VisaApplicationStatus } from '../../../src/modules/visas/schemas.js';
import { MAX_TRACKED_APPLICATIONS } from '../../../src/modules/visas/tracking.js';
import { signInVerified } from '../../support/identity.js';
import { startTestServer, type TestUser } from '../../support/test-server.js';

const server = await startTestServer();

function trackApplication(user: TestUser, number: string) {
  return user.post('/tracked-visa-applications', { number });
}

async function publishStatus(number: string, status: VisaApplicationStatus) {
  server.simulator.events.publish(visaApplicationStatusChanged, { number, status });
  await server.app.jobs.runOnce('poll-gateway-events');
}

async function trackNewApplication(user: TestUser) {
  const number = `201/2027/${createRandomDigits(9)}`;
  await publishStatus(number, 'submitted');
  server.clock.advance(1);
  await trackApplication(user, number);
  return number;
}

function listNotifications(recordId: string) {
  return server.database
    .selectFrom('notifications')
    .selectAll()
    .where('recordId', '=', recordId)
    .execute();
}

it("lists the user's and the dependants' visas, active ones first and by expiry", async () => {
  const user = await signInVerified(server, TEST_LOGINS.resident);

  const { items } = (await user.get('/visas')).body;

  expect(items.map((visa) => [visa.holderName.en, visa.relation, visa.status])).toEqual([
    ['Lina Haddad', 'dependant', 'active'],
    ['Huda Sabbagh', 'dependant', 'active'],
    ['Noor Haddad', 'self', 'active'],
    ['Ziad Haddad', 'dependant', 'active'],
    ['Sami Haddad', 'dependant', 'active'],
    ['Noor Haddad', 'self', 'expired'],
  ]);
});

describe('POST /tracked-visa-applications', () => {
  it.each([
    '201/2025/1234567',
    '201-2025-1234567',
    '20120251234567',
    '201/2025/123 4567',
    '201/2025/1234567.',
    '٢٠١ / ٢٠٢٥ / ١٢٣٤٥٦٧',
  ])('gives an unverified user the history of %s, without a name', async (number) => {
    const response = await trackApplication(await server.signIn(), number);

    expect(response.body).toEqual({
      number: '201/2025/1234567',
      type: 'residency',
      status: 'under_review',
      history: [
        { status: 'under_review', occurredAt: expect.stringContaining('2027-03-14') },
        { status: 'submitted', occurredAt: expect.stringContaining('2027-03-12') },
      ],
    });
  });

  it.each([
    ['201/2025/0000000', 'not_found'],
    ['201/25', 'visa_number_invalid'],
    ['201/25/1234567', 'visa_number_invalid'],
  ])('answers number %s with %s', async (number, code) => {
    expect((await trackApplication(await server.signIn(), number)).body.code).toBe(code);
  });

  it('evicts the least recently tracked number above MAX_TRACKED_APPLICATIONS', async () => {
    const user = await server.signIn();
    const numbers: string[] = [];
    while (numbers.length <= MAX_TRACKED_APPLICATIONS) {
      numbers.unshift(await trackNewApplication(user));
    }

    const { items } = (await user.get('/tracked-visa-applications')).body;

    expect(items.map((item) => item.number)).toEqual(numbers.slice(0, -1));
  });
});

describe('a status change', () => {
  it('notifies each user who tracks that number, once', async () => {
    const [user, otherUser] = [await server.signIn(), await server.signIn()];
    const number = await trackNewApplication(user);
    await trackApplication(user, number);
    await trackNewApplication(otherUser);

    await publishStatus(number, 'approved');

    expect(await listNotifications(number)).toMatchObject([
      { userId: user.id, kind: 'visa_application' },
    ]);
  });

  it('puts the number and status in the body, and neither in the title', async () => {
    const number = await trackNewApplication(await server.signIn());

    await publishStatus(number, 'approved');

    expect(await listNotifications(number)).toMatchObject([
      {
        titleEn: 'Update on an application you track',
        bodyEn: `Visa application ${number} was approved.`,
      },
    ]);
  });
});
