import { Platform } from 'react-native';
import { addAllDayEvent } from '@/services/device-calendar';
import { mockCalendar } from '../../support/native-mocks/calendar';

const EVENT = { date: '2027-01-20', title: { ar: 'تطعيم سامي', en: 'Vaccination for Sami' } };

afterEach(() => jest.restoreAllMocks());

it("starts an event at the phone's own midnight on iOS", async () => {
  await addAllDayEvent(EVENT, 'en');

  expect(mockCalendar.events).toMatchObject([
    {
      allDay: true,
      startDate: new Date('2027-01-20T00:00:00-08:00'),
      endDate: new Date('2027-01-20T23:59:59-08:00'),
    },
  ]);
});

it('starts an event at UTC midnight on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await addAllDayEvent(EVENT, 'en');

  expect(mockCalendar.events).toMatchObject([
    {
      allDay: true,
      startDate: new Date('2027-01-20T00:00:00Z'),
      endDate: new Date('2027-01-21T00:00:00Z'),
      timeZone: 'UTC',
    },
  ]);
});

it('recognizes an event that was added in the other language', async () => {
  await addAllDayEvent(EVENT, 'en');

  expect(await addAllDayEvent(EVENT, 'ar')).toBe('already_added');
  expect(mockCalendar.events).toHaveLength(1);
});

it('adds an event of the same title on another date', async () => {
  await addAllDayEvent(EVENT, 'en');

  expect(await addAllDayEvent({ ...EVENT, date: '2027-01-21' }, 'en')).toBe('added');
});

it('fails on an Android phone whose calendars are all read-only', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockCalendar.calendars = mockCalendar.calendars.filter(({ id }) => id === 'holidays');

  expect(await addAllDayEvent(EVENT, 'en')).toBe('failed');
});
