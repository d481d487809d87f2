import { expect, it } from 'vitest';
import { addMonthsToDate, getCityDate, getCityInstant } from '../../src/utils/city-date.js';

it.each([
  ['2027-01-07T19:59:59Z', '2027-01-07'],
  ['2027-01-07T20:00:00Z', '2027-01-08'],
])('returns the city date at %s', (instant, expected) => {
  expect(getCityDate(new Date(instant))).toBe(expected);
});

it('converts a city time to an instant', () => {
  expect(getCityInstant('2027-01-08', '09:00')).toEqual(new Date('2027-01-08T05:00:00Z'));
});

it('adds 6 months to 31 August as the last day of February', () => {
  expect(addMonthsToDate('2026-08-31', 6)).toBe('2027-02-28');
});
