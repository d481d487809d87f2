import type { Language, Schema } from '@/types/api';
import { joinDetails } from './characters';

/** Writes the code as on a building's plate, in two groups of five digits. */
export function formatBuildingCode(buildingCode: string): string {
  return `${buildingCode.slice(0, 5)} ${buildingCode.slice(5)}`;
}

export function formatStreetAddress(
  { street, area }: Schema<'Address'>,
  language: Language,
): string {
  return joinDetails(street[language], area[language]);
}
