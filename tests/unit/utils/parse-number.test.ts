import { parseAmount, parseScaledNumber } from '@/utils/parse-number';

it.each([
  ['100', 10_000],
  ['100.5', 10_050],
  ['1,250.00', 125_000],
  ['1,250', 125_000],
  ['١٠٠٫٥٠', 10_050],
  ['۱٬۲۵۰', 125_000],
  ['AED 100', 10_000],
  ['\u200f100 د.إ', 10_000],
  ['19.99', 1999],
  ['100,50', 10_050],
  ['1.250,50', 125_050],
  ['1 250,50', 125_050],
  ['.5', 50],
])('parses %j as %i fils', (input, expectedFils) => {
  expect(parseAmount(input).value).toBe(expectedFils);
});

it.each([
  ['', 'required'],
  ['abc', 'not_a_number'],
  ['1e3', 'not_a_number'],
  ['100 50', 'not_a_number'],
  ['1,2,3', 'not_a_number'],
  ['-5', 'negative'],
  ['10.005', 'too_many_decimals'],
  ['0,500', 'too_many_decimals'],
  ['0', 'zero'],
  ['10000000.01', 'too_large'],
])('rejects %j as %s', (input, expectedError) => {
  expect(parseAmount(input).error).toBe(expectedError);
});

it('accepts zero when allowsZero is true', () => {
  expect(parseScaledNumber('0', { decimalPlaces: 2, maximum: 100, allowsZero: true }).value).toBe(
    0,
  );
});
