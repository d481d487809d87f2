import fc from 'fast-check';
import {
  calculateLoanRepayment,
  MAX_ANNUAL_RATE_BASIS_POINTS,
  MAX_MONTH_COUNT,
  parseAnnualRate,
  parseMonthCount,
} from '@/utils/loan';
import { calculateRentIncrease } from '@/utils/rent-increase';

fc.configureGlobal({ seed: 43, numRuns: 1000 });

const amountArbitrary = fc.integer({ min: 1, max: 1_000_000_000 });

describe('calculateRentIncrease', () => {
  const bands = [
    { maxPercentBelowAverage: 10, increasePercent: 0 },
    { maxPercentBelowAverage: 20, increasePercent: 5 },
    { maxPercentBelowAverage: 30, increasePercent: 10 },
    { maxPercentBelowAverage: 40, increasePercent: 15 },
    { maxPercentBelowAverage: 100, increasePercent: 20 },
  ];

  it.each([
    [8_000_000, 6_000_000, 6_600_000],
    [10_000_000, 9_000_000, 9_000_000],
    [10_000_000, 7_000_000, 7_700_000],
    [10_000_000, 5_900_000, 7_080_000],
  ])(
    'for average %i and current %i fils allows the published %i',
    (averageFils, currentFils, expectedFils) => {
      expect(calculateRentIncrease(currentFils, averageFils, bands).highestRentFils).toBe(
        expectedFils,
      );
    },
  );

  it('changes band one fils below each boundary', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 10_000_000 }),
        fc.nat(bands.length - 2),
        (averageDirhams, bandIndex) => {
          const boundaryFils = averageDirhams * (100 - bands[bandIndex].maxPercentBelowAverage);

          const actualBands = [boundaryFils, boundaryFils - 1].map(
            (currentFils) => calculateRentIncrease(currentFils, averageDirhams * 100, bands).band,
          );

          expect(actualBands).toEqual(bands.slice(bandIndex, bandIndex + 2));
        },
      ),
    );
  });

  it('never lowers a rent, nor raises it above the average', () => {
    fc.assert(
      fc.property(amountArbitrary, amountArbitrary, (currentFils, averageFils) => {
        const { highestRentFils } = calculateRentIncrease(currentFils, averageFils, bands);

        expect(highestRentFils).toBeGreaterThanOrEqual(currentFils);
        expect(highestRentFils).toBeLessThanOrEqual(Math.max(currentFils, averageFils));
      }),
    );
  });
});

describe('calculateLoanRepayment', () => {
  const rateArbitrary = fc.nat(MAX_ANNUAL_RATE_BASIS_POINTS);
  const termArbitrary = fc.integer({ min: 1, max: MAX_MONTH_COUNT });

  it.each([
    [2_100_000, 690, 48, 50_190],
    [15_000_000, 475, 300, 85_518],
    [100_000_000, 0, 300, 333_333],
  ])(
    'for %i fils at %i basis points over %i months gives the published %i',
    (principalFils, rate, monthCount, expectedFils) => {
      expect(calculateLoanRepayment(principalFils, rate, monthCount).monthlyFils).toBe(
        expectedFils,
      );
    },
  );

  it('gives payments whose present value is the principal, within rounding', () => {
    fc.assert(
      fc.property(
        amountArbitrary,
        rateArbitrary,
        termArbitrary,
        (principalFils, rate, monthCount) => {
          let discountFactorSum = 0;
          for (let month = 1; month <= monthCount; month++) {
            discountFactorSum += (1 + rate / 10_000 / 12) ** -month;
          }

          const { monthlyFils } = calculateLoanRepayment(principalFils, rate, monthCount);

          expect(Math.abs(monthlyFils - principalFils / discountFactorSum)).toBeLessThan(0.51);
        },
      ),
    );
  });

  it('never gives negative interest', () => {
    fc.assert(
      fc.property(amountArbitrary, rateArbitrary, termArbitrary, (...terms) => {
        expect(calculateLoanRepayment(...terms).interestFils).toBeGreaterThanOrEqual(0);
      }),
    );
  });

  it('totals exactly the principal at 0%', () => {
    fc.assert(
      fc.property(amountArbitrary, termArbitrary, (principalFils, monthCount) => {
        expect(calculateLoanRepayment(principalFils, 0, monthCount).totalFils).toBe(principalFils);
      }),
    );
  });
});

it.each([
  ['0', 0],
  ['4.75%', 475],
  ['٦٫٩٪', 690],
])('parses the annual rate %s to %i basis points', (input, expected) => {
  expect(parseAnnualRate(input).value).toBe(expected);
});

it.each([
  ['', 'required'],
  ['0', 'zero'],
  ['-12', 'negative'],
  ['1.5', 'not_whole'],
  ['601', 'too_large'],
])('rejects the month count "%s" with %s', (input, expected) => {
  expect(parseMonthCount(input).error).toBe(expected);
});
