import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AddEventToCalendarButton } from '@/components/events/AddEventToCalendarButton';
import { EventDetails } from '@/components/events/EventDetails';
import { RecordScreen } from '@/components/root/RecordScreen';
import { useMonthEvents } from '@/hooks/events/use-month-events';
import { useLocale } from '@/hooks/use-locale';
import { useToday } from '@/hooks/use-now';
import { listEventsOnDate } from '@/utils/city-events';
import { getDateError } from '@/utils/date-validation';

/** The `date` parameter is the day of the event that the user chose; it defaults to today. */
export default function EventScreen(): ReactElement {
  const { t } = useLocale();
  const today = useToday();
  const params = useLocalSearchParams();
  const date = getDateError(String(params.date)) ? today : String(params.date);
  const eventsQuery = useMonthEvents(date);
  const dayEvents = listEventsOnDate(eventsQuery.data?.items ?? [], date);
  const event = dayEvents.find(({ id }) => id === params.id);
  return (
    <RecordScreen
      title={t('events.event')}
      query={eventsQuery}
      record={event}
      footer={event && date >= today && <AddEventToCalendarButton event={event} date={date} />}
    >
      {(loadedEvent) => <EventDetails event={loadedEvent} />}
    </RecordScreen>
  );
}
