const CALENDARS = [
  { id: 'holidays', allowsModifications: false, isVisible: true, isPrimary: false },
  { id: 'personal', allowsModifications: true, isVisible: true, isPrimary: true },
];

export const mockCalendar = { isPermissionGranted: true, calendars: CALENDARS, events: [] };

jest.mock('expo-calendar', () => ({
  requestCalendarPermissionsAsync: async () => ({ granted: mockCalendar.isPermissionGranted }),
  getCalendarsAsync: async () => mockCalendar.calendars,
  getDefaultCalendarAsync: async () => mockCalendar.calendars.find(({ isPrimary }) => isPrimary),
  getEventsAsync: async (calendarIds, startDate, endDate) =>
    mockCalendar.events.filter(
      (event) =>
        calendarIds.includes(event.calendarId) &&
        event.startDate >= startDate &&
        event.endDate <= endDate,
    ),
  createEventAsync: async (calendarId, event) =>
    String(mockCalendar.events.push({ ...event, calendarId })),
}));

beforeEach(() => {
  Object.assign(mockCalendar, { isPermissionGranted: true, calendars: CALENDARS, events: [] });
});
