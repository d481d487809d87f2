import { ApiError } from '../errors/api-error.js';
import { normalizeFileNumber } from './identifiers.js';

/** Court papers also write "1482 of 2026", and Arabic ones show the year on the left. */
const CASE_NUMBER_PATTERNS = [
  /^(?<serial>\d{1,7})\/((of|لسنة)\/)?(?<year>(19|20)\d{2})$/i,
  /^(?<year>(19|20)\d{2})\/(?<serial>\d{1,7})$/,
];

/** Returns the number as serial/year. */
export function normalizeCaseNumber(input: string): string {
  const number = normalizeFileNumber(input);
  const groups = CASE_NUMBER_PATTERNS.map((pattern) => pattern.exec(number)?.groups).find(Boolean);
  if (!groups) {
    throw new ApiError('case_number_invalid', 'number must be a serial and a 4-digit year');
  }
  return `${groups.serial}/${groups.year}`;
}
