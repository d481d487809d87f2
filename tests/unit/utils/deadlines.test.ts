import { getDeadlineGroup } from '@/utils/deadlines';

it.each([
  ['2027-01-08', '2027-01-07', 'overdue'],
  ['2027-01-08', '2027-01-08', 'thisWeek'],
  ['2027-01-08', '2027-01-10', 'thisWeek'],
  ['2027-01-08', '2027-01-11', 'thisMonth'],
  ['2027-01-08', '2027-01-31', 'thisMonth'],
  ['2027-01-08', '2027-02-01', 'later'],
  ['2027-01-08', '2028-01-20', 'later'],
  ['2026-12-30', '2027-01-03', 'thisWeek'],
])('on %s groups the due date %s as %s', (today, dueDate, expectedGroup) => {
  expect(getDeadlineGroup(dueDate, today)).toBe(expectedGroup);
});
