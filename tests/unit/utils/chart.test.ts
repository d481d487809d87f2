import { getAxisStep, getPercentChange } from '@/utils/chart';

it.each([
  [0, 1],
  [3, 2],
  [1840, 1000],
  [2001, 1500],
  [3.9e9, 2e9],
])('covers %i with two axis steps of %i', (highestValue, expectedStep) => {
  expect(getAxisStep(highestValue, 2)).toBe(expectedStep);
});

it.each([
  [840, 690, -18],
  [100, 0, -100],
  [0, 690, null],
  [null, 690, null],
  [840, null, null],
])('gives the percent change from %p to %p as %p', (previousValue, value, expectedPercent) => {
  expect(getPercentChange(previousValue, value)).toBe(expectedPercent);
});
