import type { Database } from '../../database/database.js';
import type { Dependencies } from '../../dependencies.js';
import { convertToDeadline, hashDeadlineRows, listUserDeadlineRows } from '../deadlines/service.js';
import { extractDebts } from '../debts/service.js';
import { getUser } from '../profile/repository.js';
import { HOME_DEADLINE_COUNT, type Home } from './schemas.js';

type RecordCounts = Pick<Home, 'linkedAccountCount' | 'unreadCount'>;
type UserSummary = Omit<
  Home,
  'prayerDays' | 'weather' | 'unavailableAgencies' | 'minimumAppVersion'
>;

export const GUEST_SUMMARY: UserSummary = {
  user: null,
  totalDueFils: 0,
  dueBillCount: 0,
  dueFineCount: 0,
  deadlines: [],
  deadlineListHash: null,
  linkedAccountCount: 0,
  unreadCount: 0,
};

function countUserRecords(database: Database, userId: string): Promise<RecordCounts> {
  const rowCount = database.fn.countAll<number>().as('rowCount');
  return database
    .selectNoFrom(({ selectFrom }) => [
      selectFrom('linkedAccounts')
        .select(rowCount)
        .where('userId', '=', userId)
        .$asScalar()
        .as('linkedAccountCount'),
      selectFrom('notifications')
        .select(rowCount)
        .where('userId', '=', userId)
        .where('readAt', 'is', null)
        .$asScalar()
        .as('unreadCount'),
    ])
    .executeTakeFirstOrThrow();
}

export async function getUserSummary(
  dependencies: Dependencies,
  userId: string,
): Promise<UserSummary> {
  const [user, recordCounts, deadlineRows] = await Promise.all([
    getUser(dependencies.database, userId),
    countUserRecords(dependencies.database, userId),
    listUserDeadlineRows(dependencies, userId),
  ]);
  const debts = extractDebts(deadlineRows);
  return {
    user,
    ...recordCounts,
    totalDueFils: debts.reduce((sum, debt) => sum + debt.amountFils, 0),
    dueBillCount: debts.filter(({ kind }) => kind === 'bill').length,
    dueFineCount: debts.filter(({ kind }) => kind === 'fine').length,
    deadlines: deadlineRows.slice(0, HOME_DEADLINE_COUNT).map(convertToDeadline),
    deadlineListHash: hashDeadlineRows(deadlineRows),
  };
}
