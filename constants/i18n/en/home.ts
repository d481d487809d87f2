export const home = {
  greetings: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  namedGreeting: '{{greeting}}, {{name}}',
  totalDue: 'Total due',
  billCount_one: '{{count}} bill',
  billCount_other: '{{count}} bills',
  fineCount_one: '{{count}} fine',
  fineCount_other: '{{count}} fines',
  payAll: 'Pay all',
  nothingDue: 'Nothing is due right now',
  leftOut: 'Left out, because the service is temporarily unavailable: {{agencies}}',
  signInInvitation: 'Sign in to see what is due and pay it in one go.',
  linkInvitation: 'Link an account to see your bills here.',
  services: 'Services',
} as const;
