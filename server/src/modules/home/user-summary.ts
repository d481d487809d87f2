import type { Database } from '../../database/database.js';
import { listUserBills } from '../bills/repository.js';
import { listLinkedAccounts } from '../linked-accounts/repository.js';
import { countUnreadNotifications } from '../notifications/repository.js';
import { getUser } from '../profile/repository.js';
import type { Home } from './schemas.js';

type UserSummary = Pick<
  Home,
  'user' | 'totalDueFils' | 'dueBillCount' | 'linkedAccountCount' | 'unreadCount'
>;

export const GUEST_SUMMARY: UserSummary = {
  user: null,
  totalDueFils: 0,
  dueBillCount: 0,
  linkedAccountCount: 0,
  unreadCount: 0,
};

export async function getUserSummary(database: Database, userId: string): Promise<UserSummary> {
  const [user, bills, linkedAccounts, unreadCount] = await Promise.all([
    getUser(database, userId),
    listUserBills(database, userId),
    listLinkedAccounts(database, userId),
    countUnreadNotifications(database, userId),
  ]);
  const dueBills = bills.filter((bill) => bill.amountDueFils > 0);
  return {
    user,
    totalDueFils: dueBills.reduce((sum, bill) => sum + bill.amountDueFils, 0),
    dueBillCount: dueBills.length,
    linkedAccountCount: linkedAccounts.length,
    unreadCount,
  };
}
