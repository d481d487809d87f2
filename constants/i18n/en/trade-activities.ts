export const tradeActivities = {
  title: 'Trade activities',
  search: 'Activity name or code',
  emptyTitle: 'No matching activity',
  emptyMessage: 'Try another word in Arabic or English, or the first digits of the code.',
  code: 'Activity code',
  sector: 'Sector',
  licenceType: 'Licence type',
  licenceTypes: {
    commercial: 'Commercial',
    professional: 'Professional',
    industrial: 'Industrial',
    tourism: 'Tourism',
  },
} as const;
