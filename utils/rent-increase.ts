import type { Schema } from '@/types/api';

export interface RentIncrease {
  band: Schema<'RentBand'>;
  increaseFils: number;
  highestRentFils: number;
}

/** `bands` are in ascending order. Returns null when none of them covers the rent. */
export function calculateRentIncrease(
  currentRentFils: number,
  averageRentFils: number,
  bands: Schema<'RentBand'>[],
): RentIncrease | null {
  // Integer products are compared, because a floating-point ratio misplaces a rent on a boundary.
  const differenceFils = averageRentFils - currentRentFils;
  const band = bands.find(
    ({ maxPercentBelowAverage }) =>
      differenceFils * 100 <= averageRentFils * maxPercentBelowAverage,
  );
  if (!band) {
    return null;
  }
  // The increase is a legal maximum, so it is rounded down.
  const increaseFils = Math.floor((currentRentFils * band.increasePercent) / 100);
  return { band, increaseFils, highestRentFils: currentRentFils + increaseFils };
}
