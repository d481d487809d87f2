import type { ReactElement } from 'react';
import { HighlightCard } from '@/components/ui/HighlightCard';
import { WEATHER_ICONS } from '@/constants/weather-icons';
import { useLocale } from '@/hooks/use-locale';
import { useRemainingHours } from '@/hooks/weather/use-remaining-hours';
import type { Schema } from '@/types/api';
import { formatDegrees } from '@/utils/format-number';

export function WeatherSummary({
  forecast,
}: {
  forecast: Schema<'Forecast'>;
}): ReactElement | null {
  const { t, formatDate } = useLocale();
  const [currentHour] = useRemainingHours(forecast);
  const temperatures = forecast.hours.map((hour) => hour.temperatureCelsius);

  if (!currentHour) {
    return null;
  }
  const conditionName = t(`weather.conditions.${currentHour.condition}`);
  return (
    <HighlightCard
      icon={WEATHER_ICONS[currentHour.condition]}
      label={formatDate(forecast.date, 'EEEE d MMMM')}
      value={`${formatDegrees(currentHour.temperatureCelsius)} ${conditionName}`}
      detail={t('weather.range', {
        high: formatDegrees(Math.max(...temperatures)),
        low: formatDegrees(Math.min(...temperatures)),
      })}
    />
  );
}
