export const numbers = {
  required: 'Enter a number',
  not_a_number: 'Use digits only, such as 150',
  negative: 'Enter a number without a minus sign',
  zero: 'Enter more than zero',
  too_many_decimals: 'Use fewer digits after the decimal point',
  not_whole: 'Enter a whole number',
  too_large: 'Enter a smaller number',
} as const;
