export const donations = {
  chooseAmount: 'Your donation',
  programmes: 'What it funds',
  donate: 'Donate',
} as const;
