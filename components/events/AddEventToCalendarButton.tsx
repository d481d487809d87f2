import type { ReactElement } from 'react';
import { AddToCalendarButton } from '@/components/device-calendar/AddToCalendarButton';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';
import { formatEventHours } from '@/utils/city-events';

interface AddEventToCalendarButtonProps {
  event: Schema<'CityEvent'>;
  /** One of the event's days. */
  date: string;
}

export function AddEventToCalendarButton({
  event,
  date,
}: AddEventToCalendarButtonProps): ReactElement {
  const { language, formatTime } = useLocale();
  const calendarEvent = {
    date,
    title: event.name,
    location: event.venue[language],
    notes: `${formatEventHours(event, formatTime)}\n${event.summary[language]}`,
  };
  return <AddToCalendarButton variant="primary" event={calendarEvent} />;
}
