import { parseScaledNumber, type ParsedNumber } from './parse-number';

export const GRAMS_PER_KILOGRAM = 1000;

const UNIT_PATTERN = /(kg|kilo(gram)?)s?|كغم?|كجم|كيلو\s?([غج]رام)?/gi;

/** Parses a weight in kilograms, with or without its unit, to grams. */
export function parseWeight(input: string, maximumGrams = Infinity): ParsedNumber {
  // No parcel weighs 1,250 kg, so a comma is always a decimal separator.
  const text = input.replace(UNIT_PATTERN, '').replace(/[,،]/, '.');
  return parseScaledNumber(text, { decimalPlaces: 3, maximum: maximumGrams });
}
