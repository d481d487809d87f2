import { findSlotOnDate, listDepartureSlots } from '@/utils/departure-slots';

const slots = listDepartureSlots(Date.parse('2027-03-15T14:10:00+04:00'));
const TOMORROW_MORNING = '2027-03-16T05:00:00.000Z';

it('keeps the time of day when the date changes', () => {
  expect(findSlotOnDate(slots, '2027-03-18', TOMORROW_MORNING)).toBe('2027-03-18T05:00:00.000Z');
});

it('takes the next half hour when that time of day has passed', () => {
  expect(findSlotOnDate(slots, '2027-03-15', TOMORROW_MORNING)).toBe('2027-03-15T10:30:00.000Z');
});
