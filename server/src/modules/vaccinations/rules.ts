import { ApiError } from '../../errors/api-error.js';
import { normalizeCharacters } from '../../input/characters.js';
import { addDaysToDate, addMonthsToDate } from '../../utils/city-date.js';
import type { ChildRequest, Dose, DoseStatus } from './schemas.js';

const DUE_WINDOW_DAYS = 7;
const MAX_AGE_YEARS = 18;

export function getDoseStatus(
  { dueDate, givenDate }: Pick<Dose, 'dueDate' | 'givenDate'>,
  today: string,
): DoseStatus {
  if (givenDate !== null) {
    return 'given';
  }
  if (dueDate < today) {
    return 'overdue';
  }
  return dueDate <= addDaysToDate(today, DUE_WINDOW_DAYS) ? 'due' : 'upcoming';
}

export function normalizeChildRequest(
  { name, birthDate }: ChildRequest,
  today: string,
): ChildRequest {
  if (normalizeCharacters(name) === '') {
    throw new ApiError('child_name_required', 'name has no visible character');
  }
  if (birthDate > today) {
    throw new ApiError('birth_date_in_future', `birthDate ${birthDate} is after ${today}`);
  }
  if (birthDate <= addMonthsToDate(today, -12 * (MAX_AGE_YEARS + 1))) {
    throw new ApiError(
      'birth_date_too_early',
      `birthDate ${birthDate} gives an age above ${MAX_AGE_YEARS} years`,
      { params: { maxAgeYears: MAX_AGE_YEARS } },
    );
  }
  return { name: name.trim(), birthDate };
}

export function assertValidGivenDate(givenDate: string, birthDate: string, today: string): void {
  if (givenDate > today) {
    throw new ApiError('given_date_in_future', `givenDate ${givenDate} is after ${today}`);
  }
  if (givenDate < birthDate) {
    throw new ApiError(
      'given_date_before_birth',
      `givenDate ${givenDate} is before birthDate ${birthDate}`,
      { params: { birthDate } },
    );
  }
}
