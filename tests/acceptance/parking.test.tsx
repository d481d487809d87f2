import { screen, waitFor } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { createVehicleOwner } from '@/dev/backend/vehicles';
import { backend, launchApp, restartApp, setPhoneTime } from '../support/app';
import { mockNotifications } from '../support/native-mocks/notifications';
import { hangRequest, interceptRequests } from '../support/network';
import {
  fillField,
  payAndCloseReceipt,
  payByCard,
  pressButton,
  pressControl,
} from '../support/user-actions';

/** A multi-storey car park, which has no free hours. */
const ZONE = '118MS';

async function requestPrices(zone = ZONE) {
  const user = await createVehicleOwner(backend);
  await launchApp({ route: '/categories/driving', user });
  await pressButton(/^Parking/);
  await pressControl('radio', user.vehicle.plate);
  await fillField('Zone code', zone);
  await pressButton('Choose duration');
  return user;
}

async function parkForOneHour() {
  const user = await requestPrices();
  await pressButton('Continue · AED 5.00');
  await payAndCloseReceipt();
  await screen.findByRole('timer');
  return user;
}

async function getSessionEndMs(user) {
  const { items } = await backend.callApi(user, 'GET', '/parking/sessions');
  return Date.parse(items[0].endsAt);
}

function listReminderTimesMs() {
  return [...mockNotifications.scheduled.values()].map(({ trigger }) => trigger.date.getTime());
}

it('schedules a reminder 10 minutes before a paid session ends', async () => {
  const endsAtMs = await getSessionEndMs(await parkForOneHour());

  await waitFor(() => expect(listReminderTimesMs()).toEqual([endsAtMs - 10 * MINUTE_MS]));
});

it('moves the countdown and the reminder when a session is extended', async () => {
  const endsAtMs = await getSessionEndMs(await parkForOneHour());

  await pressButton(/^Extend parking/);
  await pressControl('radio', '2 hours');
  await pressButton('Continue · AED 10.00');
  await payAndCloseReceipt();

  expect(await screen.findByRole('timer', { name: /^(2:5\d|3:00):\d\d$/ })).toBeVisible();
  const expectedTimeMs = endsAtMs + 2 * HOUR_MS - 10 * MINUTE_MS;
  await waitFor(() => expect(listReminderTimesMs()).toEqual([expectedTimeMs]));
});

it('schedules the reminder of a payment that is confirmed after a restart', async () => {
  const user = await requestPrices();
  await pressButton('Continue · AED 5.00');
  await screen.findByLabelText('Card number');
  interceptRequests((_request, sendRequest) => sendRequest().then(hangRequest));
  await payByCard();
  const endsAtMs = await waitFor(() => getSessionEndMs(user));
  interceptRequests(null);

  await restartApp();

  await waitFor(() => expect(listReminderTimesMs()).toEqual([endsAtMs - 10 * MINUTE_MS]));
});

it('hides a session once its time has run out', async () => {
  setPhoneTime(await getSessionEndMs(await parkForOneHour()));

  await waitFor(() => expect(screen.queryAllByRole('timer').length).toBe(0));
});

it('sells parking when notifications are refused, and explains the missing reminder', async () => {
  mockNotifications.isPermissionGranted = false;

  await parkForOneHour();

  expect(screen.getByText(/^Reminders need permission/)).toBeVisible();
});

it('fills in a recent zone after a restart', async () => {
  await requestPrices('١١٨ ms');
  await screen.findByText('Naif multi-storey car park');
  await restartApp('/parking');

  await pressControl('radio', ZONE);

  expect(screen.getByLabelText('Zone code')).toHaveDisplayValue(ZONE);
});

it('keeps an unknown zone in its field, with the reason', async () => {
  await requestPrices('999Z');

  expect(await screen.findByText(/^There is no such zone/)).toBeVisible();
  expect(screen.getByLabelText('Zone code')).toHaveDisplayValue('999Z');
});

it('offers no payment during free hours', async () => {
  // The server runs on the real clock, so the test gives its response the free-hours values.
  interceptRequests(async (request, sendRequest) => {
    const response = await sendRequest();
    if (!request.url.includes('/parking/prices')) {
      return response;
    }
    const freeUntil = new Date(Date.now() + HOUR_MS).toISOString();
    return Response.json({ ...(await response.json()), freeUntil, options: [] });
  });

  await requestPrices('318C');

  expect(await screen.findByText(/^Parking here is free until/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Continue/ })).toBeNull();
});
