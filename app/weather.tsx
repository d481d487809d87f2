import type { ReactElement } from 'react';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { HourlyForecast } from '@/components/weather/HourlyForecast';
import { WeatherSummary } from '@/components/weather/WeatherSummary';
import { useLocale } from '@/hooks/use-locale';
import { useForecast } from '@/hooks/weather/use-forecast';

export default function WeatherScreen(): ReactElement {
  const { t } = useLocale();
  const forecastQuery = useForecast();
  return (
    <Screen title={t('weather.title')} onRefresh={forecastQuery.refetch}>
      <QueryView query={forecastQuery}>
        {(forecast) => (
          <>
            <WeatherSummary forecast={forecast} />
            <SectionTitle title={t('weather.byHour')} />
            <HourlyForecast forecast={forecast} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
