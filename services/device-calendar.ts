import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';
import type { Language, LocalizedText } from '@/types/api';
import { addDaysToDate } from '@/utils/city-date';

export interface AllDayEvent {
  /** YYYY-MM-DD. */
  date: string;
  /** In both languages, so that an event added before a language change is still recognized. */
  title: LocalizedText;
  location?: string;
  notes?: string;
}

export type AddEventResult = 'added' | 'already_added' | 'permission_denied' | 'failed';

interface EventPeriod {
  startDate: Date;
  endDate: Date;
  timeZone?: string;
}

/** Android bounds an all-day event by UTC midnights; iOS, by the phone's own day, end included. */
function getAllDayPeriod(date: string): EventPeriod {
  return Platform.OS === 'android'
    ? { startDate: new Date(date), endDate: new Date(addDaysToDate(date, 1)), timeZone: 'UTC' }
    : { startDate: new Date(`${date}T00:00:00`), endDate: new Date(`${date}T23:59:59`) };
}

async function findWritableCalendar(): Promise<Calendar.Calendar | undefined> {
  if (Platform.OS === 'ios') {
    return Calendar.getDefaultCalendarAsync();
  }
  // Android has no default calendar, and does not list the events of a hidden one.
  const calendars = (await Calendar.getCalendarsAsync()).filter(
    (calendar) => calendar.allowsModifications && calendar.isVisible,
  );
  return calendars.find((calendar) => calendar.isPrimary) ?? calendars[0];
}

async function createEventOnce(event: AllDayEvent, language: Language): Promise<AddEventResult> {
  const { date, title, ...details } = event;
  const calendar = await findWritableCalendar();
  if (!calendar) {
    return 'failed';
  }

  const period = getAllDayPeriod(date);
  const dayEvents = await Calendar.getEventsAsync([calendar.id], period.startDate, period.endDate);
  if (dayEvents.some((dayEvent) => Object.values(title).includes(dayEvent.title))) {
    return 'already_added';
  }
  await Calendar.createEventAsync(calendar.id, {
    ...details,
    ...period,
    title: title[language],
    allDay: true,
  });
  return 'added';
}

/** Requests the permission, then adds `event` unless its date has an event of that title. */
export async function addAllDayEvent(
  event: AllDayEvent,
  language: Language,
): Promise<AddEventResult> {
  try {
    const { granted } = await Calendar.requestCalendarPermissionsAsync();
    return granted ? await createEventOnce(event, language) : 'permission_denied';
  } catch {
    return 'failed';
  }
}
