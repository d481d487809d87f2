import { ApiError } from '../errors/api-error.js';
import { normalizeCharacters } from './characters.js';

const SEPARATORS = /[\s\p{Pd}/\\.]+/u;

/** Court papers also write "1482 of 2026", and Arabic ones show the year on the left. */
const CASE_NUMBER_PATTERNS = [
  /^(?<serial>\d{1,7})\/((of|لسنة)\/)?(?<year>(19|20)\d{2})$/i,
  /^(?<year>(19|20)\d{2})\/(?<serial>\d{1,7})$/,
];

function splitFileNumber(input: string): string[] {
  return normalizeCharacters(input).split(SEPARATORS).filter(Boolean);
}

/** Returns the number as "201/2025/1234567", wherever `input` has separators. */
export function normalizeVisaNumber(input: string): string {
  const match = /^(\d{3})((?:19|20)\d{2})(\d{5,9})$/.exec(splitFileNumber(input).join(''));
  if (!match) {
    throw new ApiError('visa_number_invalid', 'number must be 3 digits, a year and 5-9 digits');
  }
  return match.slice(1).join('/');
}

/** Returns the number as serial/year. */
export function normalizeCaseNumber(input: string): string {
  const number = splitFileNumber(input).join('/');
  const groups = CASE_NUMBER_PATTERNS.map((pattern) => pattern.exec(number)?.groups).find(Boolean);
  if (!groups) {
    throw new ApiError('case_number_invalid', 'number must be a serial and a 4-digit year');
  }
  return `${groups.serial}/${groups.year}`;
}
