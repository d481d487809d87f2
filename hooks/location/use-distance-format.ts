import { formatNumber } from '@/utils/format-number';
import { useLocale } from '../use-locale';

/** Returns a function that formats a distance as "450 m", "1.2 km" or "35 km". */
export function useDistanceFormat(): (distanceMeters: number) => string {
  const { t } = useLocale();

  return (distanceMeters) => {
    const roundedMeters = Math.round(distanceMeters / 10) * 10;
    const kilometers = roundedMeters / 1000;
    return kilometers < 1
      ? t('location.meters', { distance: String(roundedMeters) })
      : t('location.kilometers', { distance: formatNumber(kilometers, kilometers < 10 ? 1 : 0) });
  };
}
