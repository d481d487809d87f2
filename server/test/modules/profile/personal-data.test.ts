import { sql } from 'kysely';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { seedTestLogins } from '../../../dev/seed-test-logins.js';
import { TEST_LOGINS } from '../../../dev/test-logins.js';
import { findPayment } from '../../../src/modules/payments/repository.js';
import { AGENCY_IDS } from '../../../src/schemas/agencies.js';
import {
  createBillItem,
  createLinkedBill,
  createPaymentRequest,
  reconcilePayments,
} from '../../support/payments.js';
import { registerPhone } from '../../support/push.js';
import { payQuote } from '../../support/quotes.js';
import { searchDatabase } from '../../support/search-database.js';
import { uploadPhoto } from '../../support/submissions.js';
import { createUniqueEmail, startTestServer, type TestUser } from '../../support/test-server.js';

const server = await startTestServer();
const { database } = server;

// Any table that these lists omit counts as personal, so a new table is tested by default.
const NON_PERSONAL_TABLES = [
  'dailyJobCursors',
  'debtLocks',
  'deferredStatusEvents',
  'gatewayEventCursor',
  'places',
  'publicDataVersions',
];
/** These hold credentials and counters under HMAC keys, and are not exported. */
const CREDENTIAL_TABLES = ['rateLimits', 'verificationCodes'];

/** The columns whose values identify a person, or one of their records. */
const IDENTIFYING_COLUMN_PATTERN =
  /^(userId|subjectId|email|mobile|plate|text|subject|refId|agencyReference|cardBrand)$|(^n|fullN|holderN)ame|(^n|accountN|confirmationN)umber/;

async function countPersonalRows() {
  const rowCountByTable: Record<string, number> = {};
  for (const { name } of await database.introspection.getTables()) {
    const table = name.replace(/_(.)/g, (_match, letter) => letter.toUpperCase());
    if (![...NON_PERSONAL_TABLES, ...CREDENTIAL_TABLES].includes(table)) {
      const { rows } = await sql`SELECT 1 FROM ${sql.table(name)}`.execute(database);
      rowCountByTable[table] = rows.length;
    }
  }
  return rowCountByTable;
}

async function createPendingPayment(user: TestUser) {
  const request = createPaymentRequest([createBillItem(await createLinkedBill(server, user))]);
  server.simulator.faults.set('payments', { mode: 'drop_response' });
  await user.post('/payments', request);
  server.simulator.faults.clear();
  return request.id;
}

/** Fills the personal tables that no seed fills. */
async function createUnseededRecords(user: TestUser) {
  const phone = await registerPhone(user);
  await user.put(`${phone.url}/flights/EK1`);
  await user.put('/notification-settings/bill', { isPushEnabled: false });
  await user.post('/me/contact/code', { identifier: createUniqueEmail() });
  await user.post('/tracked-visa-applications', { number: '201/2026/3456789' });
  await uploadPhoto(server, user);

  const [{ plate }] = (await user.get('/vehicles')).body.items;
  const quoteResponse = await user.post('/parking/quotes', { plate, zone: '318C', minutes: 60 });
  await payQuote(user, quoteResponse.body);
  // Reconciliation queues a push.
  await createPendingPayment(user);
  await reconcilePayments(server);
}

describe('after every test login has exported its data and deleted its account', () => {
  let storedRowCounts: Record<string, number>;
  const exportedRowsByTable: Record<string, object[]> = {};

  function listExportedFields() {
    return Object.values(exportedRowsByTable).flat().flatMap(Object.entries);
  }

  beforeAll(async () => {
    await seedTestLogins(server);
    const users = await Promise.all(
      Object.values(TEST_LOGINS).map(({ email }) => server.signIn(email)),
    );
    await createUnseededRecords(users[0]);
    storedRowCounts = await countPersonalRows();

    for (const user of users) {
      const { records } = (await user.get('/me/export')).body;
      for (const [table, rows] of Object.entries<object[]>(records)) {
        (exportedRowsByTable[table] ??= []).push(...rows);
      }
      await user.delete('/me');
    }
  });

  it('has covered every personal table with a row', () => {
    const emptyTables = Object.keys(storedRowCounts).filter((table) => !storedRowCounts[table]);

    expect(emptyTables).toEqual([]);
  });

  it('has exported each personal row once', () => {
    const rowCounts = Object.entries(exportedRowsByTable).map(([table, rows]) => [
      table,
      rows.length,
    ]);

    expect(Object.fromEntries(rowCounts)).toEqual(storedRowCounts);
  });

  it('has exported no token or hash', () => {
    expect(listExportedFields().filter(([column]) => /token|hash/i.test(column))).toEqual([]);
  });

  it('keeps every receipt and no other personal row', async () => {
    const remainingCounts = Object.entries(await countPersonalRows()).filter(
      ([, count]) => count > 0,
    );

    const { payments, paymentItems } = storedRowCounts;
    expect(Object.fromEntries(remainingCounts)).toEqual({ payments, paymentItems });
  });

  it("keeps none of the users' values in any table", async () => {
    const escapedValues = listExportedFields()
      .filter(([column, value]) => IDENTIFYING_COLUMN_PATTERN.test(column) && value)
      // A donation's refId is the foundation's agency id.
      .filter(([, value]) => !AGENCY_IDS.includes(value))
      .map(([, value]) => value.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));

    expect(await searchDatabase(database, new RegExp(escapedValues.join('|')))).toEqual([]);
  });
});

describe('DELETE /me', () => {
  const ANONYMOUS_RECEIPT = {
    status: 'succeeded',
    totalFils: 30_000,
    receiptNumber: expect.any(String),
    userId: null,
    cardLast4: null,
    items: [{ refId: '', agencyReference: '', subject: null, balanceFils: null }],
  };

  it('leaves a pending payment to be reconciled into an anonymous receipt', async () => {
    const user = await server.signIn();
    const paymentId = await createPendingPayment(user);

    await user.delete('/me');
    await reconcilePayments(server);

    expect(await findPayment(database, paymentId)).toMatchObject(ANONYMOUS_RECEIPT);
  });

  it('leaves an anonymous receipt when it starts while the result is being recorded', async () => {
    const user = await server.signIn();
    const paymentId = await createPendingPayment(user);
    const { paymentHandlers } = server.app;
    let deletion: ReturnType<TestUser['delete']>;
    vi.spyOn(paymentHandlers, 'applyItems').mockImplementationOnce(async (scope, items) => {
      deletion = user.delete('/me');
      const unlockedUser = database
        .selectFrom('users')
        .select('id')
        .where('id', '=', user.id)
        .forUpdate()
        .skipLocked();
      await expect.poll(() => unlockedUser.execute(), { timeout: 10_000 }).toEqual([]);
      await paymentHandlers.applyItems(scope, items);
    });

    await reconcilePayments(server);

    expect((await deletion).status).toBe(204);
    expect(await findPayment(database, paymentId)).toMatchObject(ANONYMOUS_RECEIPT);
  });

  it('makes a payment that is not yet stored answer 401', async () => {
    const user = await server.signIn();
    const request = createPaymentRequest([createBillItem(await createLinkedBill(server, user))]);
    const { paymentHandlers } = server.app;
    vi.spyOn(paymentHandlers, 'priceItems').mockImplementationOnce(async (scope, items) => {
      const pricedItems = await paymentHandlers.priceItems(scope, items);
      await user.delete('/me');
      return pricedItems;
    });

    expect((await user.post('/payments', request)).status).toBe(401);
  });

  it('leaves no bill when it ends during a refresh of the bills', async () => {
    const user = await server.signIn();
    const { accountNumber } = await createLinkedBill(server, user);
    const { agencyGateway } = server.app.dependencies;
    vi.spyOn(agencyGateway, 'call').mockImplementationOnce(async (operation, request) => {
      await user.delete('/me');
      return agencyGateway.call(operation, request);
    });

    await user.get('/bills');

    expect(await searchDatabase(database, accountNumber)).toEqual([]);
  });

  it('keeps a bill that another user has linked', async () => {
    const [user, otherUser] = [await server.signIn(), await server.signIn()];
    const { provider, accountNumber } = await createLinkedBill(server, user);
    await otherUser.post('/linked-accounts', { provider, accountNumber });

    await user.delete('/me');

    expect((await otherUser.get('/home')).body.totalDueFils).toBe(30_000);
  });

  it.each(CREDENTIAL_TABLES)("removes the user's rows from %s", async (table) => {
    const query = sql`SELECT key_hash FROM ${sql.table(table)} ORDER BY key_hash`;
    const { rows: expectedRows } = await query.execute(database);
    const user = await server.signIn();
    await createLinkedBill(server, user);
    await server.guest.post('/auth/code', { identifier: user.identifier });

    await user.delete('/me');

    expect((await query.execute(database)).rows).toEqual(expectedRows);
  });

  it("keeps the lock that the user's wrong codes put on another person's address", async () => {
    const [user, nextUser] = [await server.signIn(), await server.signIn()];
    const identifier = createUniqueEmail();
    const { requestId } = (await user.post('/me/contact/code', { identifier })).body;
    await Promise.all(
      Array.from({ length: 5 }, () => user.post('/me/contact/verify', { requestId, code: '0' })),
    );

    await user.delete('/me');

    expect((await nextUser.post('/me/contact/code', { identifier })).body.code).toBe('code_locked');
  });
});
