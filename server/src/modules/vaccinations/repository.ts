import { sql, type Selectable } from 'kysely';
import { v7 as createUuid } from 'uuid';
import type { Database } from '../../database/database.js';
import type { Doses } from '../../database/tables.generated.js';
import { ApiError } from '../../errors/api-error.js';
import { addMonthsToDate } from '../../utils/city-date.js';
import { groupBy } from '../../utils/group-by.js';
import type { ScheduledDose } from './gateway.js';
import { getDoseStatus } from './rules.js';
import type { Child, ChildRequest, Dose } from './schemas.js';

/** Every access names the user too, so that another user's child is never found. */
export interface ChildKey {
  userId: string;
  childId: string;
}

function convertToDose(row: Selectable<Doses>, birthDate: string, today: string): Dose {
  const { vaccineAr, vaccineEn, protectsAgainstAr, protectsAgainstEn, ...dose } = row;
  return {
    ...dose,
    // Clamped on read, so that a mistyped birthDate overwrites no stored givenDate.
    givenDate: dose.givenDate !== null && dose.givenDate < birthDate ? birthDate : dose.givenDate,
    vaccine: { ar: vaccineAr, en: vaccineEn },
    protectsAgainst: { ar: protectsAgainstAr, en: protectsAgainstEn },
    status: getDoseStatus(dose, today),
  };
}

/** Youngest first. Doses of one date keep the schedule's order, since their ids are UUIDv7. */
export async function listChildren(
  database: Database,
  userId: string,
  today: string,
): Promise<Child[]> {
  const userChildren = database.selectFrom('children').where('userId', '=', userId);
  const children = await userChildren
    .select(['id', 'name', 'birthDate'])
    .orderBy('birthDate', 'desc')
    .orderBy('id')
    .execute();
  const doseRows = await userChildren
    .innerJoin('doses', 'doses.childId', 'children.id')
    .selectAll('doses')
    .orderBy('doses.dueDate')
    .orderBy('doses.id')
    .execute();

  const doseRowsByChildId = groupBy(doseRows, (row) => row.childId);
  return children.map((child) => {
    const rows = doseRowsByChildId.get(child.id) ?? [];
    return { ...child, doses: rows.map((row) => convertToDose(row, child.birthDate, today)) };
  });
}

function createChildNotFoundError(childId: string): ApiError {
  return new ApiError('not_found', `The user has no child ${childId}`);
}

export async function getChild(
  database: Database,
  { userId, childId }: ChildKey,
  today: string,
): Promise<Child> {
  const child = (await listChildren(database, userId, today)).find(({ id }) => id === childId);
  if (!child) {
    throw createChildNotFoundError(childId);
  }
  return child;
}

export async function insertChild(
  transaction: Database,
  { userId, childId }: ChildKey,
  details: ChildRequest,
  schedule: ScheduledDose[],
): Promise<void> {
  await transaction
    .insertInto('children')
    .values({ ...details, id: childId, userId })
    .execute();
  const doseRows = schedule.map(({ vaccine, protectsAgainst, ageMonths }) => ({
    id: createUuid(),
    childId,
    vaccineAr: vaccine.ar,
    vaccineEn: vaccine.en,
    protectsAgainstAr: protectsAgainst.ar,
    protectsAgainstEn: protectsAgainst.en,
    ageMonths,
    dueDate: addMonthsToDate(details.birthDate, ageMonths),
  }));
  await transaction.insertInto('doses').values(doseRows).execute();
}

/** Also moves the due dates with `details.birthDate`. */
export async function updateChildDetails(
  transaction: Database,
  childId: string,
  details: ChildRequest,
): Promise<void> {
  await transaction.updateTable('children').set(details).where('id', '=', childId).execute();
  await transaction
    .updateTable('doses')
    .set({ dueDate: sql`DATE_ADD(${details.birthDate}, INTERVAL age_months MONTH)` })
    .where('childId', '=', childId)
    .execute();
}

export async function updateGivenDate(
  transaction: Database,
  { childId, id }: Dose,
  givenDate: string | null,
): Promise<void> {
  await transaction
    .updateTable('doses')
    .set({ givenDate })
    .where('childId', '=', childId)
    .where('id', '=', id)
    .execute();
}

/** Records each overdue dose as given on its due date. */
export async function updateOverdueDoses(
  transaction: Database,
  childId: string,
  today: string,
): Promise<void> {
  await transaction
    .updateTable('doses')
    .set({ givenDate: sql`due_date` })
    .where('childId', '=', childId)
    .where('givenDate', 'is', null)
    .where('dueDate', '<', today)
    .execute();
}

export async function deleteChild(
  database: Database,
  { userId, childId }: ChildKey,
): Promise<void> {
  const { numDeletedRows } = await database
    .deleteFrom('children')
    .where('userId', '=', userId)
    .where('id', '=', childId)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) {
    throw createChildNotFoundError(childId);
  }
}
