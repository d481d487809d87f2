/** The price of each unit used in a month above `fromUnits`, up to the next band. */
interface TariffBand {
  fromUnits: number;
  unitPriceFils: number;
}

/** The unit is a kWh. */
export const ELECTRICITY_TARIFF: TariffBand[] = [
  { fromUnits: 0, unitPriceFils: 23 },
  { fromUnits: 2000, unitPriceFils: 28 },
  { fromUnits: 4000, unitPriceFils: 32 },
  { fromUnits: 6000, unitPriceFils: 38 },
];

/** The unit is an imperial gallon. */
export const WATER_TARIFF: TariffBand[] = [
  { fromUnits: 0, unitPriceFils: 3.5 },
  { fromUnits: 6000, unitPriceFils: 4 },
  { fromUnits: 12_000, unitPriceFils: 4.6 },
];

export function calculateCostFils(tariff: TariffBand[], unitCount: number): number {
  const bandCostsFils = tariff.map(({ fromUnits, unitPriceFils }, index) => {
    const toUnits = Math.min(unitCount, tariff[index + 1]?.fromUnits ?? Infinity);
    return Math.max(0, toUnits - fromUnits) * unitPriceFils;
  });
  return Math.round(bandCostsFils.reduce((sum, costFils) => sum + costFils));
}
