export const dates = {
  day: 'Day',
  month: 'Month',
  year: 'Year',
  incomplete: 'Choose the day, month and year',
  nonexistent: 'That month does not have this day. Choose another.',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
} as const;
