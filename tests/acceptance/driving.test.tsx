import { screen, waitFor } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { createVehicleOwner } from '@/dev/backend/vehicles';
import { LOCALES } from '@/services/locale';
import { backend, launchApp, restartApp, setPhoneTime } from '../support/app';
import { mockNotifications } from '../support/native-mocks/notifications';
import { hangRequest, interceptRequests } from '../support/network';
import {
  fillField,
  payByCard,
  pressButton,
  pressControl,
  selectOption,
  signInOnScreen,
} from '../support/user-actions';

async function payAndCloseReceipt() {
  await payByCard();
  await screen.findByText('Receipt number');
  await pressButton('Done');
}

describe('fines', () => {
  it('check 10: a guest who taps Fines signs in and returns to Fines', async () => {
    await launchApp();
    await pressButton('Driving');
    await pressButton(/^Traffic fines/);

    await signInOnScreen('driver@example.com');

    expect(await screen.findByRole('button', { name: 'Find fines' })).toBeVisible();
  });

  it("pays the selected fine of the user's vehicle and leaves the other open", async () => {
    const user = await createVehicleOwner(backend);
    const { plate } = user.vehicle;
    await backend.callSimulator('POST', '/control/fines', { plate, amountFils: 30_000 });
    await backend.callSimulator('POST', '/control/fines', { plate, amountFils: 60_000 });
    await launchApp({ route: '/categories/driving', user });

    await pressButton(/^Traffic fines/);
    await pressControl('radio', plate);
    await pressControl('checkbox', /AED 300.00/);
    await pressButton('Pay 1 fine · AED 300.00');
    await payAndCloseReceipt();

    expect(await screen.findByText('Paid')).toBeVisible();
    expect(screen.getByRole('checkbox')).toHaveTextContent(/AED 600.00/);
  });

  it('finds fines by a licence number typed in Arabic-Indic digits', async () => {
    await launchApp({ route: '/fines', user: await backend.signIn() });

    await pressControl('radio', 'By driving licence');
    await fillField('Driving licence number', '٢١٢٣٤٥٦');
    await pressButton('Find fines');

    expect(await screen.findByText('Using a phone while driving')).toBeVisible();
  });

  it('says that a plate is unknown in the emirate of the link', async () => {
    await launchApp({ route: '/fines?plate=K48213&emirate=ajman', user: await backend.signIn() });

    expect(await screen.findByText('No vehicle has this plate')).toBeVisible();
  });
});

describe('vehicles', () => {
  async function openVehicle(user) {
    await launchApp({ route: `/vehicles/${user.vehicle.id}`, user });
  }

  it('adds a vehicle of another emirate', async () => {
    await launchApp({ route: '/vehicles', user: await backend.signIn() });

    await pressButton('Add a vehicle');
    await selectOption('Emirate', 'Sharjah');
    await fillField('Plate', '3-40918');
    await fillField('Traffic file number', '10123456');
    await pressButton('Verify and add');

    expect(await screen.findByText('Sharjah 3 40918')).toBeVisible();
  });

  it('renews a vehicle once the fine that blocks it is paid', async () => {
    const user = await createVehicleOwner(backend);
    const { plate, renewalTerms } = user.vehicle;
    await backend.callSimulator('POST', '/control/fines', { plate, amountFils: 30_000 });
    await launchApp({ route: '/categories/driving', user });

    await pressButton(/^Vehicle renewal/);
    await pressButton(new RegExp(plate));
    await pressButton(/^Pay the unpaid fines/);
    await pressControl('checkbox', /AED 300.00/);
    await pressButton(/^Pay 1 fine/);
    await payAndCloseReceipt();
    await pressButton('Back');
    await pressButton('Renew registration');
    await payAndCloseReceipt();

    expect(await screen.findByText('It is too early to renew')).toBeVisible();
    expect(screen.getByText(LOCALES.en.formatDate(renewalTerms.newExpiry))).toBeVisible();
  });

  it('leads from a missing test to the testing centres', async () => {
    await openVehicle(await createVehicleOwner(backend, { ageYears: 6 }));

    await pressButton(/^Find a testing centre/);

    expect(await screen.findByRole('heading', { name: /testing centres/i })).toBeVisible();
  });

  it('shows the stored vehicle without Renew during an outage', async () => {
    const user = await createVehicleOwner(backend);
    await backend.setFault('transport', 'unavailable');

    await openVehicle(user);

    expect(await screen.findByText(/^Service temporarily unavailable. Last updated/)).toBeVisible();
    expect(screen.getByText(user.vehicle.plate)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Renew registration' })).toBeNull();
  });

  it('removes a vehicle after confirmation', async () => {
    await openVehicle(await createVehicleOwner(backend));

    await pressButton('Remove vehicle');
    await pressButton('Remove from Liwan');

    expect(await screen.findByText('No vehicles yet')).toBeVisible();
  });
});

describe('parking', () => {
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
});
