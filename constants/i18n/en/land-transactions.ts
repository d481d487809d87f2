export const landTransactions = {
  title: 'Land transactions',
  interval: 'Period',
  intervals: { daily: 'Daily', monthly: 'Monthly' },
  measure: 'Measure',
  measures: { value: 'Value', count: 'Count' },
  listTitles: { daily: 'By day', monthly: 'By month' },
  value: 'AED {{dirhams}}',
  transactions_one: '{{count, number}} transaction',
  transactions_other: '{{count, number}} transactions',
} as const;
