import { isExists } from 'date-fns/isExists';

/** Returns null when `text` is a date of the calendar, as YYYY-MM-DD. */
export function getDateError(text: string): 'incomplete' | 'nonexistent' | null {
  const match = /^(\d{4})-(\d{2})-(\d{2})$/.exec(text);
  if (!match) {
    return 'incomplete';
  }
  const [, year, month, day] = match;
  return isExists(Number(year), Number(month) - 1, Number(day)) ? null : 'nonexistent';
}
