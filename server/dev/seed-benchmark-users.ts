import { sql, type RawBuilder } from 'kysely';
import pMap from 'p-map';
import type { Database } from '../src/database/database.js';
import type { DB } from '../src/database/tables.generated.js';
import { BILL_PROVIDERS, PROVIDERS } from '../src/schemas/agencies.js';
import { addDaysToDate, getCityDate } from '../src/utils/city-date.js';
import { addMilliseconds, DAY_MS } from '../src/utils/time.js';
import { ID_PREFIX, IDS_PER_USER, SESSION_TOKEN_PREFIX } from './benchmark-users.js';

const PARALLEL_TABLE_COUNT = 4;

/** A column is a constant or an SQL expression. */
type TableSeed = {
  [Table in keyof DB]: [Table, rowsPerUser: number, Partial<Record<keyof DB[Table], unknown>>];
}[keyof DB];

function formatId(index: RawBuilder<unknown>): RawBuilder<string> {
  return sql`CONCAT(${ID_PREFIX}, LPAD(${index}, 12, '0'))`;
}

// Ids ascend in insertion order, which is the fastest order for InnoDB.
const id = formatId(sql`user_index * ${IDS_PER_USER} + row_index`);
const userId = formatId(sql`user_index * ${IDS_PER_USER}`);
const account = { provider: sql`row_index + 1`, accountNumber: sql`user_index` };
const plate = { emirate: 'dubai', plate: sql`CONCAT('BM ', user_index)` };

function createTexts(...columnPrefixes: string[]): object {
  const entries = columnPrefixes.flatMap((prefix) => [
    [`${prefix}Ar`, 'نص تجريبي'],
    [`${prefix}En`, 'Sample text'],
  ]);
  return Object.fromEntries(entries);
}

// prettier-ignore
function listTableSeeds(now: Date): TableSeed[] {
  const [createdAt, updatedAt, expiresAt] = [now, now, addMilliseconds(now, DAY_MS)];
  const pastDate = addDaysToDate(getCityDate(now), -200);
  const dueDate = addDaysToDate(getCityDate(now), 200);
  const record = { id, userId, number: id, status: 'active', updatedAt };
  return [
    ['payments', 10, { id, userId, status: 'succeeded', totalFils: 25_000, receiptNumber: sql`RIGHT(${id}, 12)`, processorRef: id, cardBrand: 'Visa', cardLast4: '4242', createdAt }],
    ['paymentItems', 10, { paymentId: id, itemIndex: 0, kind: 'bill', agency: 'telecom_a', amountFils: 25_000, isPartial: false, refId: id, agencyReference: id, subject: '0500000100' }],
    ['linkedAccounts', PROVIDERS.length, { id, userId, ...account, nickname: 'المنزل', allowsPartial: false }],
    ['notifications', 5, { id, userId, kind: 'payment', recordId: id, createdAt, ...createTexts('title', 'body') }],
    ['bills', BILL_PROVIDERS.length, { id, ...account, agencyReference: id, amountBilledFils: 25_000, amountDueFils: 25_000, dueDate, version: 1, updatedAt }],
    ['submissions', 3, { id: userId, userId, kind: sql`row_index + 1`, number: id, agency: 'police', category: sql`IF(row_index = 0, 'complaint', 'other')`, text: 'Sample text', contentHash: '', status: sql`IF(row_index = 2, 'open', 'submitted')`, lat: 25.2, lng: 55.3, version: 1, createdAt, updatedAt }],
    ['users', 1, { id, mobile: sql`CONCAT('+97156', 1000000 + user_index)`, language: 'ar', subjectId: id, isNational: true, lastActiveAt: now, createdAt }],
    ['sessions', 1, { id, userId, tokenHash: sql`UNHEX(SHA2(CONCAT(${SESSION_TOKEN_PREFIX}, user_index), 256))`, createdAt, lastUsedAt: now, expiresAt }],
    ['pushTokens', 1, { token: id, userId, sessionId: id, language: 'ar', expiresAt }],
    ['pushMessages', 1, { token: id, id, sessionId: id, kind: 'payment', title: 'Sample text', expiresAt }],
    ['notificationSettings', 1, { userId, kind: 'ticket', isPushEnabled: false }],
    ['vehicles', 1, { id, userId, ...plate, agencyReference: sql`CONCAT('dubai:', ${plate.plate})`, modelYear: 2024, expiry: dueDate, updatedAt, ...createTexts('model') }],
    ['fines', 1, { id, number: id, ...plate, amountFils: 60_000, status: 'open', date: pastDate, dueDate, version: 1, updatedAt, ...createTexts('offence', 'location') }],
    ['quotes', 1, { id, userId, kind: 'parking', agency: 'transport', agencyReference: id, debtReference: id, subject: plate.plate, amountFils: 400, isPaid: true, expiresAt }],
    ['parkingSessions', 1, { id, userId, ...plate, zone: '118MS', minutes: 60, endsAt: expiresAt }],
    ['tradeNameReservations', 1, { id, userId, activityCode: '107101', status: 'reserved', number: id, expiry: dueDate, createdAt, ...createTexts('name', 'activityName') }],
    ['children', 1, { id, userId, name: 'Sara', birthDate: pastDate }],
    ['doses', 2, { id, childId: userId, ageMonths: 12, dueDate, ...createTexts('vaccine', 'protectsAgainst') }],
    ['photos', 1, { id, userId, content: 'JPEG', isAttached: true, uploadedAt: now }],
    ['visas', 1, { ...record, relation: 'self', type: 'residency', expiry: dueDate, ...createTexts('holderName') }],
    ['tenancyContracts', 1, { ...record, annualRentFils: 9_000_000, startDate: pastDate, endDate: dueDate, ...createTexts('property') }],
    ['licences', 1, { ...record, expiry: dueDate, ...createTexts('tradeName') }],
    ['trackedVisaApplications', 1, { userId, number: id, trackedAt: now }],
  ];
}

/** Selects `column` as 0 to `count` - 1, without the recursion whose limit differs by vendor. */
function selectSequence(column: string, count: number): RawBuilder<unknown> {
  const values = JSON.stringify(Array.from({ length: count }, (_, index) => index));
  return sql`JSON_TABLE(${values}, '$[*]' COLUMNS (${sql.ref(column)} INT PATH '$'))`;
}

/** Writes the users 0 to `userCount` - 1 and their records, with one statement a table. */
export async function seedBenchmarkUsers(
  database: Database,
  userCount: number,
  now: Date,
): Promise<void> {
  async function seedTable(
    connection: Database,
    [table, rowsPerUser, columns]: TableSeed,
  ): Promise<void> {
    // The tables are filled in parallel, so a row can precede the row that it references.
    await sql`SET foreign_key_checks = 0`.execute(connection);
    await sql`
      INSERT INTO ${sql.table(table)} (${sql.join(Object.keys(columns).map(sql.ref))})
      SELECT ${sql.join(Object.values(columns))}
      FROM ${selectSequence('userIndex', userCount)} AS user_indexes
      STRAIGHT_JOIN ${selectSequence('rowIndex', rowsPerUser)} AS row_indexes`.execute(connection);
    await sql`SET foreign_key_checks = 1`.execute(connection);
    await sql`ANALYZE TABLE ${sql.table(table)}`.execute(connection);
  }

  await pMap(
    listTableSeeds(now),
    (seed) => database.connection().execute((connection) => seedTable(connection, seed)),
    { concurrency: PARALLEL_TABLE_COUNT },
  );
}
