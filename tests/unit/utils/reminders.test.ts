import { selectSchedulableReminders } from '@/utils/reminders';

function createReminder(id: string, remindAtMs: number) {
  return {
    id,
    remindAt: new Date(remindAtMs).toISOString(),
    title: { ar: id, en: id },
    route: '/',
  };
}

it('keeps the 64 soonest of prayer and parking reminders together', () => {
  const prayers = Array.from({ length: 100 }, (_, index) =>
    createReminder(`prayer${index}`, 10 + index),
  );
  const parking = createReminder('parking', 5);

  expect(selectSchedulableReminders([...prayers, parking], 0)).toEqual([
    parking,
    ...prayers.slice(0, 63),
  ]);
});

it('drops past reminders', () => {
  expect(selectSchedulableReminders([createReminder('past', 5)], 5)).toEqual([]);
});

it('keeps one reminder per id', () => {
  const reminders = [createReminder('parking', 5), createReminder('parking', 9)];

  expect(selectSchedulableReminders(reminders, 0)).toEqual([reminders[1]]);
});
