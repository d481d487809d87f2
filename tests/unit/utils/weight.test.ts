import { parseWeight } from '@/utils/weight';

const MAXIMUM_GRAMS = 30_000;

it.each([
  ['1.5 kg', 1500],
  ['2 Kilos', 2000],
  ['٢ كيلوغرام', 2000],
  ['1,250', 1250],
  ['30', 30_000],
])('parses %s to %i grams', (input, expectedGrams) => {
  expect(parseWeight(input, MAXIMUM_GRAMS).value).toBe(expectedGrams);
});

it.each([
  ['500 g', 'not_a_number'],
  ['0', 'zero'],
  ['30.001', 'too_large'],
])('rejects %s as %s', (input, expectedError) => {
  expect(parseWeight(input, MAXIMUM_GRAMS).error).toBe(expectedError);
});
