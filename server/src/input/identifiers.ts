import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { ApiError } from '../errors/api-error.js';
import type { Contact } from '../messaging/code-sender.js';
import type { Provider } from '../schemas/agencies.js';
import { normalizeCharacters } from './characters.js';

const SEPARATORS = /[\s\p{Pd}]+/gu;
const EMAIL_PATTERN = /^[\p{L}\p{M}\d.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\d-]+(\.[\p{L}\d-]+)+$/u;
const MAX_EMAIL_LENGTH = 254;
const UAE_CALLING_CODE = '971';
const UAE_MOBILE_PATTERN = /^5\d{8}$/;

/** Normalizes a code or reference number: Latin digits, upper case, no spaces or hyphens. */
export function normalizeCode(input: string): string {
  return normalizeCharacters(input).replace(SEPARATORS, '').toUpperCase();
}

function normalizeEmail(input: string): string {
  const email = normalizeCharacters(input).toLowerCase();
  if (email.length > MAX_EMAIL_LENGTH || !EMAIL_PATTERN.test(email)) {
    throw new ApiError('email_invalid', 'identifier contains @ but is not an email address');
  }
  return email;
}

function normalizeMobileNumber(input: string): string {
  const phoneNumber = parsePhoneNumberFromString(normalizeCode(input), {
    defaultCountry: 'AE',
    extract: false,
  });
  if (!phoneNumber) {
    throw new ApiError('identifier_invalid', 'identifier is not an email address or phone number');
  }
  const isMobileNumber =
    phoneNumber.countryCallingCode === UAE_CALLING_CODE
      ? UAE_MOBILE_PATTERN.test(phoneNumber.nationalNumber)
      : phoneNumber.isPossible();
  if (!isMobileNumber) {
    throw new ApiError('mobile_invalid', 'identifier is not a possible mobile number');
  }
  return phoneNumber.number;
}

export function normalizeContact(input: string): Contact {
  return input.includes('@')
    ? { channel: 'email', recipient: normalizeEmail(input) }
    : { channel: 'sms', recipient: normalizeMobileNumber(input) };
}

/** A telecom account is a phone number, which is stored in national format. */
export function normalizeAccountNumber(provider: Provider, input: string): string {
  const code = normalizeCode(input);
  const isTelecom = provider === 'telecom_a' || provider === 'telecom_b';
  const phoneNumber = isTelecom ? parsePhoneNumberFromString(code, 'AE') : undefined;
  if (phoneNumber?.countryCallingCode === UAE_CALLING_CODE) {
    return `0${phoneNumber.nationalNumber}`;
  }
  if (!/^\d{1,40}$/.test(code)) {
    throw new ApiError('account_number_invalid', 'accountNumber must contain digits only');
  }
  return code;
}

/** Returns the 15 digits of 784-NNNN-NNNNNNN-N. No checksum is published, so none is enforced. */
export function normalizeNationalId(input: string): string {
  const nationalId = normalizeCode(input);
  if (!/^784\d{12}$/.test(nationalId)) {
    throw new ApiError('national_id_invalid', 'nationalId must be 15 digits that start with 784');
  }
  return nationalId;
}

export function normalizeTradeLicenceNumber(input: string): string {
  const number = normalizeCode(input);
  if (!/^\d{4,10}$/.test(number)) {
    throw new ApiError('trade_licence_number_invalid', 'number must be 4-10 digits');
  }
  return number;
}

const PLATE_PATTERNS = [
  /^(?<number>\d{1,5})$/,
  /^(?<code>[A-Z]{1,2}) ?(?<number>\d{1,5})$/,
  /^(?<number>\d{1,5}) ?(?<code>[A-Z]{1,2})$/,
  /^(?<code>\d{1,2}) (?<number>\d{1,5})$/,
  /^(?<number>\d{3,5}) (?<code>\d{1,2})$/,
];

/** Returns the plate as "K 48213", or as its number alone when it has no code. */
export function normalizePlate(input: string): string {
  const plate = normalizeCharacters(input).replace(SEPARATORS, ' ').trim().toUpperCase();
  const groups = PLATE_PATTERNS.map((pattern) => pattern.exec(plate)?.groups).find(Boolean);
  if (!groups) {
    throw new ApiError('plate_invalid', 'plate must be a code of 0-2 characters and 1-5 digits');
  }
  return [groups.code, groups.number].filter(Boolean).join(' ');
}

/** Removes the leading zeros of the numeric part: "ek 001" becomes "EK1". */
export function normalizeFlightNumber(input: string): string {
  return normalizeCode(input).replace(/^([A-Z\d]{2})0+(?=\d)/, '$1');
}
