import { insertRows } from '../../database/batches.js';
import type { Database } from '../../database/database.js';
import type { SentReminders } from '../../database/tables.generated.js';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { countDaysBetween, getCityDate } from '../../utils/city-date.js';
import { listDeadlineRows, type DeadlineRow } from '../deadlines/repository.js';
import { matchUserRange, type UserRange } from '../deadlines/user-ranges.js';
import {
  addToInboxes,
  pushToUsers,
  type NewNotification,
} from '../notifications/create-notifications.js';
import { formatReminder, SUMMARY_TITLE } from './notification-text.js';
import { findLatestThreshold } from './rules.js';

type Reminder = DeadlineRow & { thresholdDays: number };
type Push = Omit<NewNotification, 'body'>;

function formatReminderKey({ userId, recordId, dueDate, thresholdDays }: SentReminders): string {
  return `${userId}:${recordId}:${dueDate}:${thresholdDays}`;
}

async function listUnsentReminders(
  transaction: Database,
  users: UserRange,
  today: string,
): Promise<Reminder[]> {
  // minDoseDate keeps a skipped dose from hiding the child's later ones.
  const deadlines = await listDeadlineRows(transaction, { users, today, minDoseDate: today });
  const sentReminders = await transaction
    .selectFrom('sentReminders')
    .selectAll()
    .where(matchUserRange(users))
    .execute();
  const sentKeys = new Set(sentReminders.map(formatReminderKey));
  return deadlines
    .flatMap((deadline) => {
      const daysLeft = countDaysBetween(today, deadline.dueDate);
      const thresholdDays = findLatestThreshold(deadline.deadlineType, daysLeft);
      return thresholdDays === undefined ? [] : { ...deadline, thresholdDays };
    })
    .filter((reminder) => !sentKeys.has(formatReminderKey(reminder)));
}

/** Also deletes the rows of past due dates, which can cause no further reminder. */
async function recordSentReminders(
  transaction: Database,
  users: UserRange,
  reminders: Reminder[],
  today: string,
): Promise<void> {
  await transaction
    .deleteFrom('sentReminders')
    .where(matchUserRange(users))
    .where('dueDate', '<', today)
    .execute();
  const rows = reminders.map(({ userId, recordId, dueDate, thresholdDays }) => ({
    userId,
    recordId,
    dueDate,
    thresholdDays,
  }));
  await insertRows(transaction, 'sentReminders', rows);
}

function createNotification(reminder: Reminder, today: string): NewNotification {
  const { userId, deadlineType, target } = reminder;
  const recordId = `${deadlineType}:${target}`;
  return { ...formatReminder(reminder, today), userId, kind: 'deadline', recordId };
}

/** One push a user: their only notification, or a summary without a `recordId`. */
function mergeIntoPushes(notifications: NewNotification[]): Push[] {
  const pushByUserId = new Map<string, Push>();
  for (const notification of notifications) {
    const { userId, kind } = notification;
    const summary = { userId, kind, title: SUMMARY_TITLE, recordId: null };
    pushByUserId.set(userId, pushByUserId.has(userId) ? summary : notification);
  }
  return [...pushByUserId.values()];
}

export function sendReminders(
  { database, clock, pushSender }: Dependencies,
  users: UserRange,
): Promise<void> {
  const now = clock.now();
  const today = getCityDate(now);
  return runTransaction(database, async (transaction) => {
    // The lock serializes this with an account deletion, and with a run that lost its job lock.
    await transaction
      .selectFrom('users')
      .select('id')
      .where(matchUserRange(users, 'id'))
      .forUpdate()
      .execute();
    const reminders = await listUnsentReminders(transaction, users, today);
    const notifications = reminders.map((reminder) => createNotification(reminder, today));
    await recordSentReminders(transaction, users, reminders, today);
    await addToInboxes(transaction, notifications, now);
    await pushToUsers({ transaction, now, pushSender }, mergeIntoPushes(notifications));
  });
}
