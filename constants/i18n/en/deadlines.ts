export const deadlines = {
  title: 'Coming up',
  seeAll: 'See all',
  groups: {
    overdue: 'Overdue',
    thisWeek: 'This week',
    thisMonth: 'This month',
    later: 'Later',
  },
  daysLeft_one: 'Tomorrow',
  daysLeft_other: 'In {{count}} days',
  daysOverdue_one: '{{count}} day late',
  daysOverdue_other: '{{count}} days late',
  emptyTitle: 'Nothing is coming up',
  emptyMessage:
    'Link an account, add a vehicle or a child, or verify your ID, and we will remind you before each date.',
} as const;
