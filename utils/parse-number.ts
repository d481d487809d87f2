import { normalizeCharacters } from './characters';

const MAX_AMOUNT_FILS = 1_000_000_000;
const CURRENCY_PATTERN = /aed|dirhams?|dhs?\.?|د\.?[إا]\.?|درهم|دراهم/gi;
const COMMA_GROUPED_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const SPACE_GROUPED_PATTERN = /^[1-9]\d{0,2}(\s\d{3})+([.,]\d*)?$/;
const POINT_GROUPED_PATTERN = /^[1-9]\d{0,2}(\.\d{3})+,\d*$/;

type NumberError =
  | 'required'
  | 'not_a_number'
  | 'negative'
  | 'zero'
  | 'not_whole'
  | 'too_many_decimals'
  | 'too_large';

export type ParsedNumber = { value: number; error: null } | { value: null; error: NumberError };

interface NumberFormat {
  decimalPlaces: number;
  /** In the unit of the result. */
  maximum: number;
  allowsZero?: boolean;
}

/** Removes thousands separators, and makes the decimal separator a point. */
function normalizeSeparators(input: string): string {
  const text = input.replace(/٫/g, '.').replace(/[٬،]/g, ',');
  if (COMMA_GROUPED_PATTERN.test(text)) {
    return text.replace(/,/g, '');
  }
  if (POINT_GROUPED_PATTERN.test(text)) {
    return text.replace(/\./g, '').replace(',', '.');
  }
  return (SPACE_GROUPED_PATTERN.test(text) ? text.replace(/\s/g, '') : text).replace(',', '.');
}

/** Parses to an integer count of the smallest unit: "1.5" with 3 `decimalPlaces` is 1500. */
export function parseScaledNumber(
  input: string,
  { decimalPlaces, maximum, allowsZero = false }: NumberFormat,
): ParsedNumber {
  const text = normalizeSeparators(normalizeCharacters(input));
  if (text === '') {
    return { value: null, error: 'required' };
  }
  if (/^[-−–]\s*[\d.]/.test(text)) {
    return { value: null, error: 'negative' };
  }
  if (!/^(\d+\.?\d*|\.\d+)$/.test(text)) {
    return { value: null, error: 'not_a_number' };
  }

  const [integerDigits = '', fractionDigits = ''] = text.split('.');
  if (fractionDigits.length > decimalPlaces) {
    return { value: null, error: decimalPlaces === 0 ? 'not_whole' : 'too_many_decimals' };
  }
  const value = Number(integerDigits + fractionDigits.padEnd(decimalPlaces, '0'));
  if (value === 0 && !allowsZero) {
    return { value: null, error: 'zero' };
  }
  return value > maximum ? { value: null, error: 'too_large' } : { value, error: null };
}

/** Parses an amount in dirhams to fils. */
export function parseAmount(input: string): ParsedNumber {
  return parseScaledNumber(input.replace(CURRENCY_PATTERN, ' '), {
    decimalPlaces: 2,
    maximum: MAX_AMOUNT_FILS,
  });
}
