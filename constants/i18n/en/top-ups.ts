export const topUps = {
  balance: 'Current balance',
  chooseAmount: 'Top-up amount',
  topUp: 'Top up',
  balanceAfter: 'Balance after top-up',
  balanceCap: 'Highest balance allowed',
  noAccountMessage: 'Link your account once to see its balance and top it up.',
} as const;
