export const relativeDays = {
  yesterday: 'Yesterday',
  tomorrow: 'Tomorrow',
} as const;
