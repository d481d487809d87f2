import type { NotNull } from 'kysely';
import type { Database } from '../../database/database.js';
import type { ParkingSession } from './schemas.js';

export async function listActiveSessions(
  database: Database,
  userId: string,
  now: Date,
): Promise<ParkingSession[]> {
  const rows = await database
    .selectFrom('parkingSessions')
    .select(['id', 'emirate', 'plate', 'zone', 'minutes', 'endsAt'])
    .where('userId', '=', userId)
    .where('endsAt', '>', now)
    .orderBy('endsAt')
    .$narrowType<{ endsAt: NotNull }>()
    .execute();
  return rows.map((row) => ({ ...row, endsAt: row.endsAt.toISOString() }));
}
