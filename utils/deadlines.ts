import { isSameISOWeek } from 'date-fns/isSameISOWeek';
import type { Href } from 'expo-router';
import type { Tone } from '@/constants/theme';
import { getMonthOfDate, parseCalendarDate } from './city-date';

const WARNING_DAYS = 7;

type DeadlineGroup = 'overdue' | 'thisWeek' | 'thisMonth' | 'later';

export function getDeadlineGroup(dueDate: string, today: string): DeadlineGroup {
  if (dueDate < today) {
    return 'overdue';
  }
  if (isSameISOWeek(parseCalendarDate(dueDate), parseCalendarDate(today))) {
    return 'thisWeek';
  }
  return getMonthOfDate(dueDate) === getMonthOfDate(today) ? 'thisMonth' : 'later';
}

export function getDeadlineTone(daysLeft: number): Tone {
  if (daysLeft < 0) {
    return 'danger';
  }
  return daysLeft <= WARNING_DAYS ? 'warning' : 'info';
}

/** The screen with the deadline's action. A type that this version does not know opens the list. */
export function getDeadlineRoute(deadlineType: string, target: string): Href & string {
  switch (deadlineType) {
    case 'bill':
      return `/bills/${target}`;
    case 'fine': {
      const [emirate, plate] = target.split(':').map(encodeURIComponent);
      return `/fines?emirate=${emirate}&plate=${plate}`;
    }
    case 'vehicle':
      return `/vehicles/${target}`;
    case 'visa':
      return target === 'dependant' ? '/visas/dependants' : '/visas';
    case 'tenancy':
      return '/tenancy';
    case 'licence':
      return '/licences';
    case 'vaccination':
      return `/vaccinations/${target}`;
    default:
      return '/deadlines';
  }
}
