export interface ChartPoint {
  /** The period in full, such as "December 2026". */
  title: string;
  /** The period in a comparison, such as "Dec". */
  shortTitle: string;
  axisLabel: string;
  /** Null leaves a gap, which differs from a value of 0. */
  value: number | null;
}

const ROUND_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

/** Returns the smallest round integer of which `sectionCount` steps cover `highestValue`. */
export function getAxisStep(highestValue: number, sectionCount: number): number {
  const minimumStep = Math.max(1, highestValue / sectionCount);
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const steps = ROUND_MULTIPLIERS.map((multiplier) => Math.ceil(multiplier * magnitude));
  return Math.min(...steps.filter((step) => step >= minimumStep));
}

/** Null when either value is missing, or when `previousValue` is 0. */
export function getPercentChange(
  previousValue: number | null,
  value: number | null,
): number | null {
  if (!previousValue || value === null) {
    return null;
  }
  return Math.round((100 * (value - previousValue)) / previousValue);
}
