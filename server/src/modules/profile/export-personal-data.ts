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

function omitSecretColumns(row: object): object {
  return Object.fromEntries(
    Object.entries(row).filter(([column]) => !SECRET_COLUMN_PATTERN.test(column)),
  );
}

/** Reads one table at a time, so that an export occupies one pooled connection. */
async function listPersonalRows(
  database: Database,
  userId: string,
): Promise<DataExport['records']> {
  const children = database.selectFrom('children').where('userId', '=', userId);
  const payments = database.selectFrom('payments').where('userId', '=', userId);
  const pushTokens = database.selectFrom('pushTokens').where('userId', '=', userId);
  const vehicles = database.selectFrom('vehicles').where('userId', '=', userId);

  const rowsByTable: DataExport['records'] = {
    users: await database.selectFrom('users').selectAll().where('id', '=', userId).execute(),
    bills: await listUserBills(database, userId),
    doses: await children.innerJoin('doses', 'childId', 'children.id').selectAll('doses').execute(),
    fines: await vehicles
      .innerJoin('fines', (join) =>
        join
          .onRef('fines.emirate', '=', 'vehicles.emirate')
          .onRef('fines.plate', '=', 'vehicles.plate'),
      )
      .selectAll('fines')
      .execute(),
    flightFollowers: await pushTokens
      .innerJoin('flightFollowers', 'flightFollowers.token', 'pushTokens.token')
      .selectAll('flightFollowers')
      .execute(),
    paymentItems: await payments
      .innerJoin('paymentItems', 'paymentId', 'payments.id')
      .selectAll('paymentItems')
      .execute(),
    // The images themselves would make the file too large for a phone's memory.
    photos: await database
      .selectFrom('photos')
      .select(['id', 'uploadedAt'])
      .where('userId', '=', userId)
      .execute(),
    pushMessages: await pushTokens
      .innerJoin('pushMessages', 'pushMessages.token', 'pushTokens.token')
      // The queue can still hold messages of the phone's previous user.
      .where(({ eb, ref }) =>
        eb('pushMessages.sessionId', 'is', null).or(
          'pushMessages.sessionId',
          '=',
          ref('pushTokens.sessionId'),
        ),
      )
      .selectAll('pushMessages')
      .execute(),
  };
  for (const table of USER_TABLES) {
    rowsByTable[table] = await database
      .selectFrom(table)
      .selectAll()
      .where('userId', '=', userId)
      .execute();
  }
  return rowsByTable;
}

export async function exportPersonalData(
  { database, clock }: Dependencies,
  userId: string,
): Promise<DataExport> {
  const rowsByTable = await listPersonalRows(database, userId);
  const records = Object.fromEntries(
    Object.entries(rowsByTable).map(([table, rows]) => [table, rows.map(omitSecretColumns)]),
  );
  return { exportedAt: clock.now().toISOString(), records };
}
