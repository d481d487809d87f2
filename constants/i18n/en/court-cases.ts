export const courtCases = {
  title: 'Court cases',
  number: 'Case number',
  formatHint: 'Number and year, such as 123/2024',
  find: 'Find case',
  introductionTitle: 'Check a case and its next hearing',
  introductionMessage:
    'The number is at the top of your court papers. If several courts use it, you will see each case.',
  nextHearing: 'Next hearing',
  noHearing: 'None scheduled',
  eventTitle: 'Court hearing, case {{number, ltr}}',
  statuses: {
    registered: 'Registered',
    in_progress: 'In progress',
    adjourned: 'Adjourned',
    judgment_issued: 'Judgment issued',
    closed: 'Closed',
  },
} as const;
