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

function convertToDose(row: Selectable<Doses>, today: string): Dose {
  const { vaccineAr, vaccineEn, protectsAgainstAr, protectsAgainstEn, ...dose } = row;
  return {
    ...dose,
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

  const doses = doseRows.map((row) => convertToDose(row, today));
  const dosesByChildId = groupBy(doses, (dose) => dose.childId);
  return children.map((child) => ({ ...child, doses: dosesByChildId.get(child.id) ?? [] }));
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

/** A given dose stays given. Its date changes only if it would precede the new `birthDate`. */
export async function rescheduleDoses(
  transaction: Database,
  childId: string,
  birthDate: string,
): Promise<void> {
  await transaction
    .updateTable('doses')
    .set({
      dueDate: sql`DATE_ADD(${birthDate}, INTERVAL age_months MONTH)`,
      // GREATEST returns NULL for a NULL given_date.
      givenDate: sql`GREATEST(given_date, DATE(${birthDate}))`,
    })
    .where('childId', '=', childId)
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
