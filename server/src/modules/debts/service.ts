import type { Dependencies } from '../../dependencies.js';
import type { AgencyId } from '../../schemas/agencies.js';
import { listBills } from '../bills/service.js';
import type { DeadlineRow } from '../deadlines/repository.js';
import { listUserDeadlineRows } from '../deadlines/service.js';
import { refreshFines } from '../fines/service.js';
import { listUserVehicles } from '../vehicles/repository.js';
import type { Debt, DebtList } from './schemas.js';

/** The bills and fines among `deadlines`. */
export function extractDebts(deadlines: DeadlineRow[]): Debt[] {
  return deadlines.flatMap((row): Debt | [] => {
    const debt = { refId: row.recordId, amountFils: row.amountDueFils, subject: row.subjectEn };
    if (row.deadlineType === 'bill') {
      return { ...debt, kind: 'bill', agency: row.qualifier };
    }
    return row.deadlineType === 'fine' ? { ...debt, kind: 'fine', agency: 'police' } : [];
  });
}

export async function listConfirmedDebts(
  dependencies: Dependencies,
  userId: string,
): Promise<DebtList> {
  const vehicles = await listUserVehicles(dependencies.database, userId);
  // In parallel, so that two slow agencies cannot add up to more than the app's timeout.
  const [bills, isPoliceAvailable] = await Promise.all([
    listBills(dependencies, userId),
    refreshFines(dependencies, vehicles),
  ]);
  const unavailableAgencies: AgencyId[] = isPoliceAvailable
    ? bills.unavailableAgencies
    : [...bills.unavailableAgencies, 'police'];
  const debts = extractDebts(await listUserDeadlineRows(dependencies, userId));
  return {
    items: debts.filter(({ agency }) => !unavailableAgencies.includes(agency)),
    unavailableAgencies,
  };
}
