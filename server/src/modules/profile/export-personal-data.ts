import pMap from 'p-map';
import type { Database } from '../../database/database.js';
import type { Dependencies } from '../../dependencies.js';
import { listUserBills } from '../bills/repository.js';
import type { DataExport } from './schemas.js';

/** Tables whose rows have a `userId`. A test fails when a personal table is not exported. */
const USER_TABLES = [
  'children',
  'licences',
  'linkedAccounts',
  'notifications',
  'notificationSettings',
  'parkingSessions',
  'payments',
  'pushTokens',
  'quotes',
  'sentReminders',
  'sessions',
  'submissions',
  'tenancyContracts',
  'trackedVisaApplications',
  'tradeNameReservations',
  'vehicles',
  'visas',
] as const;

/** Credentials and hashes, which must not travel in a file that the user shares. */
const SECRET_COLUMN_PATTERN = /^token$|Hash$/;

/** An export leaves most of the connection pool to other requests. */
const MAX_CONCURRENT_QUERIES = 4;

interface RowQuery {
  execute(): Promise<object[]>;
}

function omitSecretColumns(row: object): object {
  return Object.fromEntries(
    Object.entries(row).filter(([column]) => !SECRET_COLUMN_PATTERN.test(column)),
  );
}

function createQueryByTable(database: Database, userId: string): Record<string, RowQuery> {
  const children = database.selectFrom('children').where('userId', '=', userId);
  const payments = database.selectFrom('payments').where('userId', '=', userId);
  const pushTokens = database.selectFrom('pushTokens').where('userId', '=', userId);
  const vehicles = database.selectFrom('vehicles').where('userId', '=', userId);

  const userTableQueries = USER_TABLES.map((table) => [
    table,
    database.selectFrom(table).selectAll().where('userId', '=', userId),
  ]);
  return {
    ...Object.fromEntries(userTableQueries),
    users: database.selectFrom('users').selectAll().where('id', '=', userId),
    bills: { execute: () => listUserBills(database, userId) },
    doses: children.innerJoin('doses', 'childId', 'children.id').selectAll('doses'),
    fines: vehicles
      .innerJoin('fines', (join) =>
        join
          .onRef('fines.emirate', '=', 'vehicles.emirate')
          .onRef('fines.plate', '=', 'vehicles.plate'),
      )
      .selectAll('fines'),
    flightFollowers: pushTokens
      .innerJoin('flightFollowers', 'flightFollowers.token', 'pushTokens.token')
      .selectAll('flightFollowers'),
    paymentItems: payments
      .innerJoin('paymentItems', 'paymentId', 'payments.id')
      .selectAll('paymentItems'),
    // The images themselves would make the file too large for a phone's memory.
    photos: database.selectFrom('photos').select(['id', 'uploadedAt']).where('userId', '=', userId),
    pushMessages: pushTokens
      .innerJoin('pushMessages', 'pushMessages.token', 'pushTokens.token')
      // The queue can still hold messages of the phone's previous user.
      .where(({ eb, ref }) =>
        eb('pushMessages.sessionId', 'is', null).or(
          'pushMessages.sessionId',
          '=',
          ref('pushTokens.sessionId'),
        ),
      )
      .selectAll('pushMessages'),
  };
}

export async function exportPersonalData(
  { database, clock }: Dependencies,
  userId: string,
): Promise<DataExport> {
  const entries = await pMap(
    Object.entries(createQueryByTable(database, userId)),
    async ([table, query]) => [table, (await query.execute()).map(omitSecretColumns)] as const,
    { concurrency: MAX_CONCURRENT_QUERIES },
  );
  return { exportedAt: clock.now().toISOString(), records: Object.fromEntries(entries) };
}
