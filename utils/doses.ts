import type { Schema } from '@/types/api';
import { countDaysBetween } from './city-date';

type Child = Schema<'Child'>;
type Dose = Schema<'Dose'>;

const DUE_WINDOW_DAYS = 7;

/** The doses that are due at one age. */
export interface AgeGroup extends Pick<Dose, 'ageMonths' | 'dueDate'> {
  doses: Dose[];
}

export function getDoseStatus(
  dose: Pick<Dose, 'dueDate' | 'givenDate'>,
  today: string,
): Dose['status'] {
  if (dose.givenDate) {
    return 'given';
  }
  const daysUntilDue = countDaysBetween(today, dose.dueDate);
  if (daysUntilDue < 0) {
    return 'overdue';
  }
  return daysUntilDue <= DUE_WINDOW_DAYS ? 'due' : 'upcoming';
}

/** A cached response holds the statuses of the day on which it was fetched. */
export function refreshDoseStatuses(child: Child, today: string): Child {
  const doses = child.doses.map((dose) => ({ ...dose, status: getDoseStatus(dose, today) }));
  return { ...child, doses };
}

export function countDoses(doses: Dose[], status: Dose['status']): number {
  return doses.filter((dose) => dose.status === status).length;
}

export function findNextDose(doses: Dose[]): Dose | undefined {
  return doses.find((dose) => dose.status !== 'given');
}

/** `doses` must be ordered by age, as the API returns them. */
export function groupDosesByAge(doses: Dose[]): AgeGroup[] {
  return doses
    .filter((dose, index) => dose.ageMonths !== doses[index - 1]?.ageMonths)
    .map(({ ageMonths, dueDate }) => ({
      ageMonths,
      dueDate,
      doses: doses.filter((dose) => dose.ageMonths === ageMonths),
    }));
}
