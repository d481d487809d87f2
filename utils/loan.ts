import { parseScaledNumber, type ParsedNumber } from './parse-number';

export const MAX_ANNUAL_RATE_BASIS_POINTS = 5000;
export const MAX_MONTH_COUNT = 600;
const MONTHS_PER_YEAR = 12;
const BASIS_POINTS_PER_UNIT = 10_000;

export interface LoanRepayment {
  monthlyFils: number;
  interestFils: number;
  totalFils: number;
}

/** Parses a percentage, with or without its sign, to basis points. */
export function parseAnnualRate(input: string): ParsedNumber {
  return parseScaledNumber(input.replace(/[%٪]/, ' '), {
    decimalPlaces: 2,
    maximum: MAX_ANNUAL_RATE_BASIS_POINTS,
    allowsZero: true,
  });
}

export function parseMonthCount(input: string): ParsedNumber {
  return parseScaledNumber(input, { decimalPlaces: 0, maximum: MAX_MONTH_COUNT });
}

/** `annualRateBasisPoints` is in hundredths of a percent: 4.75% is 475. */
export function calculateLoanRepayment(
  principalFils: number,
  annualRateBasisPoints: number,
  monthCount: number,
): LoanRepayment {
  const monthlyRate = annualRateBasisPoints / BASIS_POINTS_PER_UNIT / MONTHS_PER_YEAR;
  // The annuity formula is 0/0 at a rate of zero.
  const exactMonthlyFils =
    monthlyRate === 0
      ? principalFils / monthCount
      : (principalFils * monthlyRate) / (1 - (1 + monthlyRate) ** -monthCount);
  // The total uses the unrounded payment, so that an interest-free loan totals its principal.
  const totalFils = Math.round(exactMonthlyFils * monthCount);
  return {
    monthlyFils: Math.round(exactMonthlyFils),
    interestFils: totalFils - principalFils,
    totalFils,
  };
}
