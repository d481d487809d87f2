import { getCityDate } from '@/utils/city-date';
import { getDoseStatus } from '@/utils/doses';

const DOSE = { dueDate: '2027-03-18', givenDate: null };

it.each([
  ['in 8 days', 'upcoming', '2027-03-10T23:59:59+04:00'],
  ['in 7 days', 'due', '2027-03-11T00:00:00+04:00'],
  ['today', 'due', '2027-03-18T23:59:59+04:00'],
  ['yesterday', 'overdue', '2027-03-19T00:00:00+04:00'],
])('derives a dose due %s as %s at %s', (_description, expected, instant) => {
  expect(getDoseStatus(DOSE, getCityDate(instant))).toBe(expected);
});

it('derives a past dose with a givenDate as given', () => {
  expect(getDoseStatus({ ...DOSE, givenDate: '2027-03-20' }, '2027-04-01')).toBe('given');
});
