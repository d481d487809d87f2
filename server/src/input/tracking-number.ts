import { ApiError } from '../errors/api-error.js';
import { normalizeCode } from './identifiers.js';

const S10_PATTERN = /^[A-Z]{2}(?<digits>\d{9})[A-Z]{2}$/;
const S10_WEIGHTS = [8, 6, 4, 2, 3, 5, 9, 7];

/** Reads the first eight of `digits`, which are the serial number. */
function computeCheckDigit(digits: string): number {
  const weightedSum = S10_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * Number(digits[index]),
    0,
  );
  const checkValue = 11 - (weightedSum % 11);
  return checkValue === 11 ? 5 : checkValue % 10;
}

/** Returns a UPU S10 number, such as "RB123456785GB", after verifying its check digit. */
export function normalizeTrackingNumber(input: string): string {
  const trackingNumber = normalizeCode(input);
  const digits = S10_PATTERN.exec(trackingNumber)?.groups?.digits;
  if (!digits) {
    throw new ApiError(
      'tracking_number_invalid',
      'trackingNumber must be 2 letters, 9 digits and 2 letters',
    );
  }
  if (Number(digits.at(-1)) !== computeCheckDigit(digits)) {
    throw new ApiError(
      'check_digit_incorrect',
      'The check digit of trackingNumber does not match its serial number',
    );
  }
  return trackingNumber;
}
