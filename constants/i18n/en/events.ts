export const events = {
  title: 'City events',
  event: 'Event',
  eventCount_one: '{{count}} event',
  eventCount_other: '{{count}} events',
  emptyTitle: 'No events on this day',
  emptyMessage: 'Choose a day with a dot, or another month.',
  until: 'Until {{endDate, dayAndMonth}}',
  dateRange: '{{startDate, dayAndMonth}} to {{endDate, date}}',
  entry: 'Entry',
  categories: {
    culture: 'Arts and culture',
    music: 'Music',
    sport: 'Sport',
    family: 'Family',
    food: 'Food',
    business: 'Business',
  },
} as const;
