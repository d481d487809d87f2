export const addresses = {
  title: 'Address lookup',
  search: 'Building code, name or area',
  introductionTitle: 'Find any building',
  introduction:
    'Enter the 10-digit code from the plate at its entrance, or search by building, street or area name.',
  buildingCode: 'Building code',
  showAll: 'Show all results',
  emptyTitle: 'No address found',
  emptyMessage: 'Check the spelling, or use fewer words.',
} as const;
