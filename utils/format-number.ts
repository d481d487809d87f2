import { SECOND_MS } from '@/constants/time';
import { isolateLeftToRight } from './characters';

/** Uses Latin digits and comma grouping in both languages, as is usual in the UAE. */
export function formatNumber(value: number, decimalPlaces = 0): string {
  return value
    .toFixed(decimalPlaces)
    .replace(/\d+/, (integerDigits) => integerDigits.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** Formats fils as dirhams without the currency, as an amount field shows them. */
export function formatDirhams(amountFils: number): string {
  return formatNumber(amountFils / 100, 2);
}

export function formatDegrees(celsius: number): string {
  return isolateLeftToRight(`${celsius}°`);
}

/** Formats as m:ss, or as h:mm:ss from one hour. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
