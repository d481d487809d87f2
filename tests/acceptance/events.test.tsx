import { screen } from '@testing-library/react-native';
import { LOCALES } from '@/services/locale';
import { addMonthsToDate, getCityDate, getMonthOfDate } from '@/utils/city-date';
import { backend, launchApp } from '../support/app';
import { mockCalendar } from '../support/native-mocks/calendar';
import { pressButton } from '../support/user-actions';

const TODAY = getCityDate(Date.now());

it("shows today's weather above the calendar", async () => {
  await launchApp({ route: '/events' });

  expect(await screen.findByText(/^High .+ · Low /)).toBeVisible();
});

it("lists and counts an event of several days among today's events", async () => {
  await launchApp({ route: '/events' });

  expect(await screen.findByRole('button', { name: 'Lantern Festival' })).toHaveTextContent(
    /Until/,
  );
  expect(screen.getByRole('button', { name: /Today · 3 events$/ })).toBeSelected();
});

it('starts the week on Monday', async () => {
  await launchApp({ route: '/events' });

  const [firstWeekday] = screen.getAllByText(/^(Mon|Sat|Sun)$/, { includeHiddenElements: true });

  expect(firstWeekday).toHaveTextContent('Mon');
});

it('keeps header, grid and list on one date after the next month and a day, in Arabic', async () => {
  const { formatDate } = LOCALES.ar;
  const month = getMonthOfDate(addMonthsToDate(TODAY, 1));
  const event = (await backend.callApi(null, 'GET', `/events?month=${month}`)).items.at(-1);
  const dayTitle = formatDate(event.startDate, 'EEEE d MMMM');
  await launchApp({ route: '/events', preferences: { language: 'ar' } });

  await pressButton('الشهر التالي');
  await pressButton(new RegExp(`^${dayTitle}`));

  expect(await screen.findByText(event.name.ar)).toBeVisible();
  expect(screen.getByText(formatDate(month, 'LLLL yyyy'))).toBeVisible();
  expect(screen.getByText(dayTitle)).toBeVisible();
  expect(screen.getByRole('button', { name: new RegExp(`^${dayTitle}`) })).toBeSelected();
});

it("adds the chosen day of an event to the phone's calendar", async () => {
  await launchApp({ route: '/events' });

  await pressButton('Lantern Festival');
  await pressButton('Add to calendar');

  await screen.findByText('Added to your calendar');
  expect(mockCalendar.events).toMatchObject([
    {
      title: 'Lantern Festival',
      location: 'Al Ghaf Park',
      notes: expect.stringMatching(/^\d+:\d\d\sPM – \d+:\d\d\sPM\n/),
      startDate: new Date(`${TODAY}T00:00:00`),
    },
  ]);
});

it('shows the not-found screen for a link with an unknown id and an invalid date', async () => {
  await launchApp({ route: '/events/unknown?date=2027-13-45' });

  expect(await screen.findByText('Page not found')).toBeVisible();
});
