export const consumption = {
  title: 'Consumption',
  utility: 'Utility',
  utilities: { electricity: 'Electricity', water: 'Water' },
  quantities: { electricity: '{{quantity, number}} kWh', water: '{{quantity, number}} gal' },
  cubicMetres: '{{quantity}} m³',
  byMonth: 'By month',
  noAccountMessage: 'Link your electricity and water account to see what you use each month.',
  emptyTitle: 'No readings yet',
  emptyMessage: 'Your first month appears here once the meter has been read.',
} as const;
