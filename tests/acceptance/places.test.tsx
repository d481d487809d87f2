import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { AppState, Keyboard, Linking } from 'react-native';
import { backend, launchApp, readDeviceStorage, restartApp } from '../support/app';
import { mockLocation } from '../support/native-mocks/location';
import { setOnline } from '../support/network';
import { fillField, pressButton, pressControl } from '../support/user-actions';

const ROUTE_BUTTON = { name: /^Route to / };

async function fetchPlaces(query: string) {
  return (await backend.callApi(null, 'GET', `/places?${query}`)).items;
}

function listRowNames() {
  return screen
    .getAllByRole('button', ROUTE_BUTTON)
    .map((button) => button.props.accessibilityLabel.replace(ROUTE_BUTTON.name, ''));
}

/** Waits until the list starts with `places`. Later rows may not be mounted. */
async function waitForRows(places) {
  const expectedNames = places.slice(0, 8).map((place) => place.name.en);
  await waitFor(() => expect(listRowNames().slice(0, 8)).toEqual(expectedNames));
}

/** Moves the user to the door of a pharmacy, and returns it. */
async function moveToPharmacy() {
  const [pharmacy] = await fetchPlaces('type=pharmacy&area=Hatta');
  mockLocation.position = { lat: pharmacy.lat, lng: pharmacy.lng };
  return pharmacy;
}

it('check 6: without location, Pharmacies has the area search and its toggle lists 24-hour places only', async () => {
  mockLocation.permission = 'denied';
  await launchApp({ route: '/categories/health' });

  await pressButton('Pharmacies');
  expect(await screen.findByLabelText('Search by area')).toBeVisible();
  await waitForRows(await fetchPlaces('type=pharmacy'));
  await pressControl('switch', 'Open 24 hours');

  await waitForRows(await fetchPlaces('type=pharmacy&open24h=true'));
  expect(screen.getAllByText(/ · Open 24 hours$/)).toHaveLength(listRowNames().length);
});

it('lists the chosen type on the Nearby tab, nearest first', async () => {
  await launchApp();

  await pressControl('tab', 'Nearby');
  await pressControl('radio', 'Mosques');

  await waitForRows(await fetchPlaces(`type=mosque&${new URLSearchParams(mockLocation.position)}`));
});

it('explains the location request before the system prompt', async () => {
  mockLocation.permission = 'undetermined';
  await launchApp({ route: '/places/atm' });
  await screen.findByText(/Share your location/);
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();

  await pressButton('Use my location');

  expect(await screen.findAllByText(/^[\d.]+ km/)).not.toHaveLength(0);
});

it('uses the position once the user has allowed it in Settings', async () => {
  mockLocation.permission = 'denied';
  await launchApp({ route: '/places/atm' });
  await pressButton('Open Settings');

  mockLocation.permission = 'granted';
  act(() =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')),
  );

  expect(await screen.findAllByText(/^[\d.]+ km/)).not.toHaveLength(0);
});

it('falls back to the area search when the position never arrives', async () => {
  mockLocation.position = null;
  await launchApp({ route: '/places/mosque' });

  await fillField('Search by area', 'bur-dubai');

  await waitForRows(await fetchPlaces('type=mosque&area=Bur Dubai'));
});

it("opens driving directions to the nearest place in the phone's map app", async () => {
  const { lat, lng } = await moveToPharmacy();
  await launchApp({ route: '/places/pharmacy' });

  await pressButton(/^0 m/);
  await userEvent.press(await screen.findByLabelText('Route'));

  expect(Linking.openURL).toHaveBeenCalledWith(
    `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`,
  );
});

it('dismisses the keyboard of the area search when a place opens', async () => {
  mockLocation.permission = 'denied';
  await launchApp({ route: '/places/police_station' });
  const [station] = await fetchPlaces('type=police_station');
  await fillField('Search by area', station.area.en);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await userEvent.press(await screen.findByLabelText(station.name.en));

  await waitFor(() => expect(dismissKeyboard).toHaveBeenCalled());
});

it('calls the place whose pin was pressed', async () => {
  const [station] = await fetchPlaces('type=police_station');
  await launchApp({ route: '/places/police_station' });

  await userEvent.press(await screen.findByLabelText(station.name.en));
  await pressButton('Call');

  expect(Linking.openURL).toHaveBeenCalledWith(`tel:${station.phone.replaceAll(' ', '')}`);
});

it('shows the last results after an offline restart, sorted from the new position', async () => {
  const stations = await fetchPlaces('type=police_station&lat=24.8&lng=56.1');
  await launchApp({ route: '/places/police_station' });
  await waitFor(async () => expect(await readDeviceStorage()).toContain(stations[0].id));

  setOnline(false);
  mockLocation.position = { lat: 24.8, lng: 56.1 };
  await restartApp('/places/police_station');

  await waitForRows(stations);
  expect(screen.getByText(/You're offline. Last updated/)).toBeVisible();
});

it('stores the results in an order that does not depend on the position', async () => {
  const stationIds = (await fetchPlaces('type=police_station')).map((station) => station.id);

  await launchApp({ route: '/places/police_station' });

  await waitFor(async () =>
    expect((await readDeviceStorage()).match(/police_station-[\w-]+/g)).toEqual(stationIds.sort()),
  );
});

it('stores only the latest results of a list', async () => {
  const [hattaMosque] = await fetchPlaces('type=mosque&area=Hatta');
  const [deiraMosque] = await fetchPlaces('type=mosque&area=Deira');
  mockLocation.position = { lat: hattaMosque.lat, lng: hattaMosque.lng };
  await launchApp({ route: '/places/mosque' });
  await waitFor(async () => expect(await readDeviceStorage()).toContain(hattaMosque.id));

  mockLocation.position = { lat: deiraMosque.lat, lng: deiraMosque.lng };
  await restartApp('/places/mosque');

  await waitFor(async () => expect(await readDeviceStorage()).not.toContain(hattaMosque.id));
  expect(await readDeviceStorage()).toContain(deiraMosque.id);
});
