import { v7 as createUuid } from 'uuid';
import type { Database } from '../../database/database.js';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors/api-error.js';
import { getCityDate } from '../../utils/city-date.js';
import { lockUser } from '../profile/repository.js';
import type { ScheduledDose } from './gateway.js';
import {
  getChild,
  insertChild,
  listChildren,
  updateChildDetails,
  updateGivenDate,
  updateOverdueDoses,
  type ChildKey,
} from './repository.js';
import { assertValidGivenDate, normalizeChildRequest } from './rules.js';
import type { Child, ChildRequest } from './schemas.js';

const MAX_CHILDREN = 20;

/** The same name and birth date are the same child, so a repeated request returns the stored one. */
export function addChild(
  { database, clock }: Dependencies,
  userId: string,
  request: ChildRequest,
  schedule: ScheduledDose[],
): Promise<Child> {
  const today = getCityDate(clock.now());
  const details = normalizeChildRequest(request, today);

  return runTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    const children = await listChildren(transaction, userId, today);
    const storedChild = children.find(
      ({ name, birthDate }) => name === details.name && birthDate === details.birthDate,
    );
    if (storedChild) {
      return storedChild;
    }
    if (children.length >= MAX_CHILDREN) {
      throw new ApiError('limit_reached', `A user can add ${MAX_CHILDREN} children`, {
        params: { limit: MAX_CHILDREN },
      });
    }
    const key = { userId, childId: createUuid() };
    await insertChild(transaction, key, details, schedule);
    return getChild(transaction, key, today);
  });
}

/** Applies a change to one of the user's children under the user's lock, and returns the result. */
function changeChild(
  { database, clock }: Dependencies,
  key: ChildKey,
  applyChange: (transaction: Database, child: Child, today: string) => Promise<void>,
): Promise<Child> {
  const today = getCityDate(clock.now());
  return runTransaction(database, async (transaction) => {
    await lockUser(transaction, key.userId);
    await applyChange(transaction, await getChild(transaction, key, today), today);
    return getChild(transaction, key, today);
  });
}

export function updateChild(
  dependencies: Dependencies,
  key: ChildKey,
  request: ChildRequest,
): Promise<Child> {
  return changeChild(dependencies, key, (transaction, child, today) =>
    updateChildDetails(transaction, child.id, normalizeChildRequest(request, today)),
  );
}

export function setGivenDate(
  dependencies: Dependencies,
  key: ChildKey,
  doseId: string,
  givenDate: string | null,
): Promise<Child> {
  return changeChild(dependencies, key, async (transaction, child, today) => {
    const dose = child.doses.find(({ id }) => id === doseId);
    if (!dose) {
      throw new ApiError('not_found', `Child ${child.id} has no dose ${doseId}`);
    }
    if (givenDate !== null) {
      assertValidGivenDate(givenDate, child.birthDate, today);
    }
    await updateGivenDate(transaction, dose, givenDate);
  });
}

export function markPastDosesGiven(dependencies: Dependencies, key: ChildKey): Promise<Child> {
  return changeChild(dependencies, key, (transaction, child, today) =>
    updateOverdueDoses(transaction, child.id, today),
  );
}
