import { extractDigits } from './characters';

/** Groups the digits typed so far as the card prints them: 784-NNNN-NNNNNNN-N. */
export function formatNationalId(input: string): string {
  const digits = extractDigits(input);
  const groups = [digits.slice(0, 3), digits.slice(3, 7), digits.slice(7, 14), digits.slice(14)];
  return groups.filter(Boolean).join('-');
}
