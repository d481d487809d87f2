export const tenancy = {
  title: 'Tenancy contracts',
  statuses: { active: 'Active', expired: 'Expired', pending: 'Pending' },
  number: 'Contract number',
  start: 'Start date',
  end: 'End date',
  annualRent: 'Annual rent',
  checkIncrease: 'Check rent increase',
  emptyTitle: 'No tenancy contracts',
  emptyMessage: 'A contract appears here once it is registered in your name.',
} as const;
