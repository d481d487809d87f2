import { screen } from '@testing-library/react-native';
import { LOCALES } from '@/services/locale';
import { addDaysToDate, addMonthsToDate, getCityDate, getCityInstant } from '@/utils/city-date';
import { backend, launchApp, restartApp, setPhoneTime, waitUntilCached } from '../support/app';
import { mockCalendar } from '../support/native-mocks/calendar';
import { failRequest, interceptRequests, setOnline } from '../support/network';
import { fillField, pressButton, selectOption } from '../support/user-actions';

const { formatDate } = LOCALES.en;

/** The 5 doses of birth and 2 months are overdue, and the others are upcoming. */
const BIRTH_DATE = addMonthsToDate(getCityDate(Date.now()), -3);
const MMR_DUE_DATE = addMonthsToDate(BIRTH_DATE, 12);

async function selectDate(date: string) {
  await selectOption('Day', formatDate(date, 'd'));
  await selectOption('Month', formatDate(date, 'MMM'));
  await selectOption('Year', formatDate(date, 'yyyy'));
}

async function submitChild(birthDate: string) {
  await fillField("Child's name", 'Omar');
  await selectDate(birthDate);
  await pressButton('Create plan');
}

async function launchPlan(birthDate = BIRTH_DATE) {
  const user = await backend.signIn();
  const child = await backend.callApi(user, 'POST', '/children', { name: 'Omar', birthDate });
  const route = `/vaccinations/${child.id}`;
  await launchApp({ route, user });
  return route;
}

function findDoseRow(vaccine: string) {
  return screen.findByRole('button', { name: vaccine });
}

it("check 5: generates a child's doses, and marks one as given", async () => {
  await launchApp({ route: '/vaccinations', user: await backend.signIn() });
  await pressButton('Add a child');
  await submitChild(BIRTH_DATE);
  expect(await screen.findByText('0 of 21 doses given')).toBeVisible();

  await pressButton('BCG');
  expect(await screen.findByText('Tuberculosis')).toBeVisible();
  await pressButton('Mark as given');

  expect(await screen.findByText('1 of 21 doses given')).toBeVisible();
  expect(await findDoseRow('BCG')).toHaveTextContent(/Given$/);
});

it('adds a child once when the form is sent again after a lost response', async () => {
  const user = await backend.signIn();
  await launchApp({ route: '/vaccinations/new', user });
  interceptRequests((_request, sendRequest) => sendRequest().then(failRequest));
  await submitChild(BIRTH_DATE);
  await screen.findByText(/^We couldn't reach Liwan/);
  interceptRequests(null);

  await pressButton('Create plan');

  expect(await screen.findByText('0 of 21 doses given')).toBeVisible();
  expect((await backend.callApi(user, 'GET', '/children')).items).toHaveLength(1);
});

it('asks for the parts of a birth date that are missing', async () => {
  await launchApp({ route: '/vaccinations/new', user: await backend.signIn() });

  await selectOption('Month', 'Feb');
  await pressButton('Create plan');

  expect(await screen.findByText('Choose the day, month and year')).toBeVisible();
});

it('refuses a date given that precedes the birth date, with the reason', async () => {
  const birthYear = Number(formatDate(BIRTH_DATE, 'yyyy')) - 1;
  await launchPlan(`${birthYear}-06-15`);

  await pressButton('BCG');
  await selectDate(`${birthYear}-06-14`);
  await pressButton('Mark as given');

  const expected = `Choose the birth date, 15 Jun ${birthYear}, or a later date`;
  expect(await screen.findByText(expected)).toBeVisible();
});

it('undoes a dose that was marked as given', async () => {
  await launchPlan();
  await pressButton('BCG');
  await pressButton('Mark as given');
  await screen.findByText('Dose marked as given');

  await pressButton('BCG');
  await pressButton('Mark as not given');

  expect(await screen.findByText('0 of 21 doses given')).toBeVisible();
  expect(await findDoseRow('BCG')).toHaveTextContent(/Overdue$/);
});

it('marks all past doses of an older child as given', async () => {
  await launchPlan();

  await pressButton('Mark all past doses as given');
  await pressButton('Yes, mark them as given');

  expect(await screen.findByText('5 of 21 doses given')).toBeVisible();
  expect(screen.queryByText('Overdue')).toBeNull();
});

it('moves the due dates when the birth date is corrected', async () => {
  const birthDate = addDaysToDate(BIRTH_DATE, -10);
  await launchPlan();

  await pressButton('Edit details');
  await selectDate(birthDate);
  await pressButton('Save');

  const expectedDueDate = formatDate(addMonthsToDate(birthDate, 12), 'EEEE d MMMM yyyy');
  expect(await screen.findByText(expectedDueDate)).toBeVisible();
});

it('removes a child after confirmation', async () => {
  await launchPlan();

  await pressButton('Remove Omar');
  await pressButton('Remove child');

  expect(await screen.findByText('No children yet')).toBeVisible();
});

it('shows a cached dose as overdue once its date has passed, offline', async () => {
  const route = await launchPlan();
  await waitUntilCached('MMR, dose 1');
  setOnline(false);
  setPhoneTime(getCityInstant(addDaysToDate(MMR_DUE_DATE, 1), '00:00'));

  await restartApp(route);

  expect(await findDoseRow('MMR, dose 1')).toHaveTextContent(/Overdue$/);
});

it('adds one all-day event for a dose that is added to the calendar twice', async () => {
  await launchPlan();
  await pressButton('MMR, dose 1');
  await pressButton('Add to calendar');
  await pressButton('Added to your calendar');

  await pressButton('Add to calendar');

  expect(await screen.findByText('This is already in your calendar')).toBeVisible();
  expect(mockCalendar.events).toMatchObject([
    {
      title: 'Vaccination for Omar: MMR, dose 1',
      allDay: true,
      startDate: new Date(`${MMR_DUE_DATE}T00:00:00`),
    },
  ]);
});

it('offers Settings when the calendar permission is refused', async () => {
  mockCalendar.isPermissionGranted = false;
  await launchPlan();

  await pressButton('MMR, dose 1');
  await pressButton('Add to calendar');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeVisible();
});
