import { hash } from 'node:crypto';
import type { Dependencies } from '../../dependencies.js';
import { getCityDate } from '../../utils/city-date.js';
import { describeDeadline } from './deadline-text.js';
import { listDeadlineRows, type DeadlineRow } from './repository.js';
import type { Deadline } from './schemas.js';
import { createSingleUserRange } from './user-ranges.js';

export function listUserDeadlineRows(
  { database, clock }: Dependencies,
  userId: string,
): Promise<DeadlineRow[]> {
  const users = createSingleUserRange(userId);
  return listDeadlineRows(database, { users, today: getCityDate(clock.now()) });
}

export function convertToDeadline(row: DeadlineRow): Deadline {
  return { ...row, ...describeDeadline(row) };
}

export function hashDeadlineRows(rows: DeadlineRow[]): string {
  return hash('sha256', JSON.stringify(rows), 'base64url');
}
