import { useState, type ReactElement } from 'react';
import { DayEvents } from '@/components/events/DayEvents';
import { Button } from '@/components/ui/Button';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { WeatherSummary } from '@/components/weather/WeatherSummary';
import { useMonthEvents } from '@/hooks/events/use-month-events';
import { useLocale } from '@/hooks/use-locale';
import { useToday } from '@/hooks/use-now';
import { useForecast } from '@/hooks/weather/use-forecast';
import { listEventsOnDate } from '@/utils/city-events';

export default function EventsScreen(): ReactElement {
  const { t, formatDate } = useLocale();
  const today = useToday();
  const [date, setDate] = useState(today);
  const eventsQuery = useMonthEvents(date);
  const { data: forecast, refetch: refetchForecast } = useForecast();
  const events = eventsQuery.data?.items ?? [];

  function describeEvents(day: string): string | null {
    const count = listEventsOnDate(events, day).length;
    return count > 0 ? t('events.eventCount', { count }) : null;
  }

  return (
    <Screen
      title={t('events.title')}
      onRefresh={() => Promise.all([eventsQuery.refetch(), refetchForecast()])}
      headerTrailing={
        date !== today && (
          <Button variant="link" label={t('common.today')} onPress={() => setDate(today)} />
        )
      }
    >
      {forecast?.date === today && <WeatherSummary forecast={forecast} />}
      <MonthCalendar selectedDate={date} onSelectDate={setDate} getMarkLabel={describeEvents} />
      <SectionTitle title={formatDate(date, 'EEEE d MMMM')} />
      <QueryView query={eventsQuery}>
        {() => <DayEvents date={date} events={listEventsOnDate(events, date)} />}
      </QueryView>
    </Screen>
  );
}
