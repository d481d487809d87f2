export const charts = {
  increase: '{{percent, number}}% more than {{period}}',
  decrease: '{{percent, number}}% less than {{period}}',
  unchanged: 'Same as {{period}}',
  highest: 'Highest: {{value}} ({{period}})',
  lowest: 'Lowest: {{value}} ({{period}})',
  gaps: 'No reading: {{periods}}',
  noReading: 'No reading',
  compactUnits: { thousand: '{{value}}K', million: '{{value}}M', billion: '{{value}}B' },
} as const;
