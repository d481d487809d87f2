import { randomBytes, randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { BATCH_SIZE, insertRows } from '../../../src/database/batches.js';
import { addToInboxes } from '../../../src/modules/notifications/create-notifications.js';
import { markQuotesPaid, storeQuote } from '../../../src/modules/quotes/repository.js';
import { ticketUpdated } from '../../../src/modules/submissions/gateway.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/utils/time.js';
import { deliverEvent } from '../../support/gateway-events.js';
import { createUniqueEmail, startTestServer } from '../../support/test-server.js';

const server = await startTestServer();
const { clock, database, guest } = server;

async function runRetentionAfter(durationMs: number) {
  clock.advance(durationMs);
  await server.app.jobs.runOnce('delete-expired-rows');
}

function listRows(table, column, value) {
  return database.selectFrom(table).selectAll().where(column, '=', value).execute();
}

describe('sessions', () => {
  it.each([
    [29, 1],
    [30, 0],
  ])('after %i idle days, %i remains', async (dayCount, expectedCount) => {
    const user = await server.signIn();

    await runRetentionAfter(dayCount * DAY_MS);

    expect(await listRows('sessions', 'userId', user.id)).toHaveLength(expectedCount);
  });
});

describe('verification codes', () => {
  it('deletes an unused code and its identifier after an hour', async () => {
    const identifier = createUniqueEmail();
    await guest.post('/auth/code', { identifier });

    await runRetentionAfter(HOUR_MS + 1);

    expect(await listRows('verificationCodes', 'identifier', identifier)).toEqual([]);
  });

  it('keeps a lock that started in the last minute of the code', async () => {
    const identifier = createUniqueEmail();
    const { requestId } = (await guest.post('/auth/code', { identifier })).body;
    clock.advance(10 * MINUTE_MS - 1);
    for (let attempt = 0; attempt < 5; attempt++) {
      await guest.post('/auth/verify', { requestId, code: 'incorrect' });
    }

    await runRetentionAfter(15 * MINUTE_MS - 1);

    expect((await guest.post('/auth/code', { identifier })).body.code).toBe('code_locked');
  });
});

describe('rate limits', () => {
  async function insertRateLimits(rowCount: number, expiresAt: Date) {
    const createRow = () => ({ keyHash: randomBytes(32), requestCount: 1, expiresAt });
    await insertRows(database, 'rateLimits', Array.from({ length: rowCount }, createRow));
  }

  it('deletes more than one batch in a run', async () => {
    await insertRateLimits(2 * BATCH_SIZE + 1, clock.now());

    await runRetentionAfter(0);

    expect(await listRows('rateLimits', 'expiresAt', clock.now())).toEqual([]);
  });

  it('keeps a window that has not ended', async () => {
    const expiresAt = new Date(clock.now().getTime() + 1);
    await insertRateLimits(1, expiresAt);

    await runRetentionAfter(0);

    expect(await listRows('rateLimits', 'expiresAt', expiresAt)).toHaveLength(1);
  });
});

describe('notifications', () => {
  it.each([
    [180, 1],
    [181, 0],
  ])('after %i days, %i remains', async (dayCount, expectedCount) => {
    const { id: userId } = await server.signIn();
    const text = { ar: 'نص', en: 'Text' };
    const notification = { userId, kind: 'bill', recordId: null, title: text, body: text } as const;
    await addToInboxes(database, [notification], clock.now());

    await runRetentionAfter(dayCount * DAY_MS);

    expect(await listRows('notifications', 'userId', userId)).toHaveLength(expectedCount);
  });
});

describe('status events without a record', () => {
  it.each([
    [6, 1],
    [7, 0],
  ])('after %i days, %i remains', async (dayCount, expectedCount) => {
    const number = randomUUID();
    await deliverEvent(server, ticketUpdated, { number, status: 'resolved', version: 2 });

    await runRetentionAfter(dayCount * DAY_MS);

    expect(await listRows('deferredStatusEvents', 'number', number)).toHaveLength(expectedCount);
  });
});

describe('paid quotes', () => {
  it.each([
    ['parking', 30, 1],
    ['parking', 31, 0],
    ['renewal', 31, 0],
    ['trade_name', 31, 1],
  ] as const)('of kind %s after %i days, %i remains', async (kind, dayCount, expectedCount) => {
    const { id } = await storeQuote(database, {
      kind,
      userId: (await server.signIn()).id,
      agency: 'transport',
      agencyReference: randomUUID(),
      debtReference: randomUUID(),
      subject: 'K 48213',
      amountFils: 400,
      expiresAt: clock.now().toISOString(),
    });
    await markQuotesPaid(database, [id]);

    await runRetentionAfter(dayCount * DAY_MS);

    expect(await listRows('quotes', 'id', id)).toHaveLength(expectedCount);
  });
});
