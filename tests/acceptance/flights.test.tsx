import { screen, userEvent } from '@testing-library/react-native';
import { createFakePushService } from '@/dev/fake-push-service';
import { createApiPushService } from '@/services/push/api-push-service';
import { backend, launchApp, restartApp } from '../support/app';
import { findPushToast } from '../support/push';
import { fillField, pressButton } from '../support/user-actions';

/** Picks from the middle of the board, where a flight is hours away and listed once. */
async function findOnTimeFlightNumber() {
  const { items } = await backend.callApi(null, 'GET', '/flights?direction=departure');
  return items.slice(items.length / 2).find((flight) => flight.status === 'scheduled').number;
}

async function followOnScreen(flightNumber: string) {
  await fillField('Flight number or city', flightNumber);
  await userEvent.press(await screen.findByText(new RegExp(`^${flightNumber} ·`)));
  await pressButton('Follow this flight');
  await screen.findByRole('button', { name: 'Stop following' });
}

it('check 12: a push arrives when a followed flight is delayed', async () => {
  const flightNumber = await findOnTimeFlightNumber();
  await launchApp({ route: '/flights/departures' });
  await followOnScreen(flightNumber);

  await backend.callSimulator('POST', `/control/flights/${flightNumber}/delay`);

  expect(await findPushToast(new RegExp(`Flight ${flightNumber} is delayed`))).toBeVisible();
  expect(await screen.findByText('Estimated')).toBeVisible();
});

it('delays a followed flight by itself with the fake PushService', async () => {
  const flightNumber = await findOnTimeFlightNumber();
  await launchApp();
  await restartApp('/flights/departures', (client) =>
    createFakePushService(createApiPushService(client), backend.apiUrl),
  );

  await followOnScreen(flightNumber);

  expect(await screen.findByText(new RegExp(`Flight ${flightNumber} is delayed`))).toBeVisible();
  expect(await screen.findByText('Estimated')).toBeVisible();
});

it('removes an unfollowed flight from "Following"', async () => {
  await launchApp({ route: '/flights/departures' });
  await followOnScreen(await findOnTimeFlightNumber());

  await pressButton('Stop following');

  expect(await screen.findByRole('button', { name: 'Follow this flight' })).toBeVisible();
  expect(screen.queryByText('Following', { includeHiddenElements: true })).toBeNull();
});

it('offers the departures when a typed number is not among the arrivals', async () => {
  await launchApp({ route: '/flights/arrivals' });
  await fillField('Flight number or city', 'ek ٠٢٠١');

  await pressButton('Search departures');

  expect((await screen.findAllByText('New York'))[0]).toBeVisible();
});
