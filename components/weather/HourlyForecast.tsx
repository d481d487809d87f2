import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Typography } from '@/components/ui/Typography';
import { WEATHER_ICONS } from '@/constants/weather-icons';
import { useLocale } from '@/hooks/use-locale';
import { useRemainingHours } from '@/hooks/weather/use-remaining-hours';
import type { Schema } from '@/types/api';
import { joinDetails } from '@/utils/characters';
import { formatDegrees } from '@/utils/format-number';

export function HourlyForecast({ forecast }: { forecast: Schema<'Forecast'> }): ReactElement {
  const { t, formatTime } = useLocale();
  const hours = useRemainingHours(forecast);
  return (
    <RowGroup>
      {hours.map(({ startsAt, condition, temperatureCelsius, humidityPercent, windSpeedKph }) => (
        <ListRow
          key={startsAt}
          icon={WEATHER_ICONS[condition]}
          title={joinDetails(formatTime(startsAt), t(`weather.conditions.${condition}`))}
          subtitle={t('weather.details', { humidityPercent, windSpeedKph })}
          trailing={<Typography variant="section">{formatDegrees(temperatureCelsius)}</Typography>}
        />
      ))}
    </RowGroup>
  );
}
