import cardValidator from 'card-validator';
import { extractDigits, normalizeCharacters } from './characters';

const MAX_CARD_NUMBER_LENGTH = 19;
const DEFAULT_GROUP_STARTS = [4, 8, 12, 16];

const CARD_BRAND_KEYS: Record<string, 'visa' | 'mastercard' | 'americanExpress'> = {
  Visa: 'visa',
  Mastercard: 'mastercard',
  'American Express': 'americanExpress',
};

interface CardNumberDetails {
  isValid: boolean;
  brand: string | null;
  cvcLength: number;
}

interface CardExpiry {
  expiryMonth: number;
  expiryYear: number;
}

export function inspectCardNumber(input: string): CardNumberDetails {
  const { isValid, card } = cardValidator.number(extractDigits(input));
  return { isValid, brand: card?.niceType ?? null, cvcLength: card?.code.size ?? 3 };
}

export function getCardBrandKey(brand: string): (typeof CARD_BRAND_KEYS)[string] | 'unknown' {
  return CARD_BRAND_KEYS[brand] ?? 'unknown';
}

/** Groups the digits as they are printed on that brand's cards. */
export function formatCardNumber(input: string): string {
  const digits = extractDigits(input).slice(0, MAX_CARD_NUMBER_LENGTH);
  const groupStarts = cardValidator.number(digits).card?.gaps ?? DEFAULT_GROUP_STARTS;
  return [...digits]
    .map((digit, index) => (groupStarts.includes(index) ? ` ${digit}` : digit))
    .join('');
}

/** Formats typed or pasted text such as "829", "8/29" or "08/2029" as MM/YY or MM/YYYY. */
export function formatCardExpiry(input: string): string {
  const paddedInput = normalizeCharacters(input).replace(/^([2-9]|1(?=\D))/, '0$1');
  const digits = extractDigits(paddedInput).slice(0, 'MMYYYY'.length);
  return digits.length > 2 ? `${digits.slice(0, 2)}/${digits.slice(2)}` : digits;
}

export function isCardExpiryComplete(formattedExpiry: string): boolean {
  return /^(0[1-9]|1[0-2])\/(20)?\d{2}$/.test(formattedExpiry);
}

/** `formattedExpiry` must satisfy `isCardExpiryComplete`. */
export function parseCardExpiry(formattedExpiry: string): CardExpiry {
  return {
    expiryMonth: Number(formattedExpiry.slice(0, 2)),
    expiryYear: 2000 + Number(formattedExpiry.slice(-2)),
  };
}

/** A card is valid through the last day of its expiry month. */
export function isCardExpired({ expiryMonth, expiryYear }: CardExpiry, today: string): boolean {
  return Date.UTC(expiryYear, expiryMonth) <= Date.parse(today);
}
