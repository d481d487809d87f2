import { parseScaledNumber, type ParsedNumber } from './parse-number';

export const GRAMS_PER_KILOGRAM = 1000;

/** Parses a weight in kilograms, with or without its unit, to grams. */
export function parseWeight(input: string, maximumGrams = Infinity): ParsedNumber {
  return parseScaledNumber(input.replace(/kgs?|كغم?|كجم|كيلو/gi, ''), {
    decimalPlaces: 3,
    maximum: maximumGrams,
  });
}
