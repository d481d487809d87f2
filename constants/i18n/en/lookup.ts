export const lookup = {
  required: 'Enter the number',
  notFoundTitle: 'Nothing found for this number',
  notFoundMessage: 'Check the number and try again. Expected format: {{formatHint}}.',
} as const;
