import { getDateError } from '@/utils/date-validation';

it.each([
  ['2024-02-29', null],
  ['2026-02-29', 'nonexistent'],
  ['2026-04-31', 'nonexistent'],
  ['2026--15', 'incomplete'],
  ['', 'incomplete'],
])('gives "%s" the error %s', (text, expected) => {
  expect(getDateError(text)).toBe(expected);
});
