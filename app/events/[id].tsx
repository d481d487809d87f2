import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AddToCalendarButton } from '@/components/device-calendar/AddToCalendarButton';
import { EventDetails } from '@/components/events/EventDetails';
import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import { LoadingRows } from '@/components/ui/LoadingRows';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useMonthEvents } from '@/hooks/events/use-month-events';
import { useLocale } from '@/hooks/use-locale';
import { useToday } from '@/hooks/use-now';
import { listEventsOnDate } from '@/utils/city-events';
import { getDateError } from '@/utils/date-validation';

/** The `date` parameter is the day of the event that the user chose; it defaults to today. */
export default function EventScreen(): ReactElement {
  const { t, language } = useLocale();
  const today = useToday();
  const params = useLocalSearchParams();
  const date = getDateError(String(params.date)) ? today : String(params.date);
  const eventsQuery = useMonthEvents(date);
  const event = listEventsOnDate(eventsQuery.data?.items ?? [], date).find(
    ({ id }) => id === params.id,
  );

  if (eventsQuery.data && !event && !eventsQuery.isFetching) {
    return <NotFoundScreen />;
  }
  const footer = event && date >= today && (
    <AddToCalendarButton
      variant="primary"
      event={{
        date,
        title: event.name,
        location: event.venue[language],
        notes: event.summary[language],
      }}
    />
  );
  return (
    <Screen title={t('events.event')} footer={footer} onRefresh={eventsQuery.refetch}>
      <QueryView query={eventsQuery}>
        {() => (event ? <EventDetails event={event} /> : <LoadingRows />)}
      </QueryView>
    </Screen>
  );
}
