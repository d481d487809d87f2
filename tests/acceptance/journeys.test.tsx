import { act, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { LOCALES } from '@/services/locale';
import { addDaysToDate, getCityDate } from '@/utils/city-date';
import { launchApp, readDeviceStorage, waitUntilCached } from '../support/app';
import { mockLocation } from '../support/native-mocks/location';
import { failRequest, interceptRequests, setOnline } from '../support/network';
import { fillField, pressButton, pressControl, selectOption } from '../support/user-actions';

async function chooseEndpoint(label: 'From' | 'To', searchText: string, name = searchText) {
  await pressButton(label);
  await fillField('Station, area or address', searchText);
  await pressButton(name);
}

async function planJourneyToGoldSouq(time: string) {
  const date = addDaysToDate(getCityDate(Date.now()), 2);
  await launchApp({ route: '/journeys' });
  await selectOption('Leave', LOCALES.en.formatDate(date, 'EEEE d'));
  await selectOption('Time', time);
  await chooseEndpoint('To', 'سوق الذهب', 'Gold Souq');
}

describe('journey planner', () => {
  it('shows the legs, transfers and fare from the current location', async () => {
    await planJourneyToGoldSouq('10:00 AM');

    expect(await screen.findByText('Walk to Burj Khalifa/Dubai Mall station')).toBeVisible();
    expect(screen.getByText('Red Line to Union station')).toBeVisible();
    expect(screen.getByText('Green Line to Gold Souq station')).toBeVisible();
    expect(screen.getByText(/1 transfer$/)).toBeVisible();
    expect(screen.getByText('AED 3.00')).toBeVisible();
  });

  it('plans the way back after a swap', async () => {
    await planJourneyToGoldSouq('10:00 AM');

    await pressButton('Swap start and destination');

    expect(await screen.findByText('Red Line to Burj Khalifa/Dubai Mall station')).toBeVisible();
  });

  it('says when the metro opens for a journey at night', async () => {
    await planJourneyToGoldSouq('3:00 AM');

    expect(await screen.findByText(/Trains start at [58]:00 AM/)).toBeVisible();
  });

  it('plans a journey to an address', async () => {
    await launchApp({ route: '/journeys' });

    await chooseEndpoint('To', '45012 92877', 'Al Raihan Tower');

    expect(await screen.findByText('Walk to your destination')).toBeVisible();
  });

  it("stores no coordinate of the user's position", async () => {
    mockLocation.position = { lat: 25.197213, lng: 55.274437 };
    await planJourneyToGoldSouq('10:00 AM');
    await screen.findByText('Red Line to Union station');

    // A later cache write holds every query that is stored.
    act(() => router.navigate('/speed-limits'));
    await screen.findByText(/Always follow the signs/);
    act(() => router.navigate('/accidents'));
    await waitUntilCached('/accidents');

    expect(await readDeviceStorage()).not.toContain(String(mockLocation.position.lat));
  });

  it('offers Retry for a search while the stations have failed to load', async () => {
    interceptRequests((request, sendRequest) =>
      request.url.endsWith('/journeys/locations') ? failRequest() : sendRequest(),
    );
    await launchApp({ route: '/journeys/destination' });

    await fillField('Station, area or address', 'Union');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
  });

  it('says that the start and the destination are the same', async () => {
    await launchApp({ route: '/journeys' });

    await chooseEndpoint('From', 'Union');
    await chooseEndpoint('To', 'Union');

    expect(await screen.findByText(/The start and the destination are the same/)).toBeVisible();
  });
});

describe('metro map', () => {
  it('opens from the planner while offline', async () => {
    setOnline(false);
    await launchApp({ route: '/journeys' });

    await pressButton('Metro map');

    expect(await screen.findByLabelText(/^Map of the Red and Green Lines/)).toBeVisible();
  });

  it('lists the stations with their interchanges', async () => {
    await launchApp({ route: '/metro-map' });

    await pressControl('radio', 'Stations');

    expect(await screen.findByText('Union')).toBeVisible();
    expect(screen.getAllByText('Change for the Green Line')).toHaveLength(2);
  });
});

describe('taxi', () => {
  it('dials the booking line', async () => {
    await launchApp({ route: '/taxi' });

    await pressButton('Call a taxi');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:80088088');
  });
});

describe('address lookup', () => {
  async function searchAddress(text: string) {
    await launchApp({ route: '/addresses' });
    await fillField('Building code, name or area', text);
  }

  it('opens the route to a building code', async () => {
    await searchAddress('٣٩٤٣٠-٩٤٠٢٦');

    await pressButton('Route');

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('25.24693,55.30697'));
  });

  it('copies the code of a building chosen from the results', async () => {
    await searchAddress('karama');

    await pressButton('Street 18 · Al Karama');
    await pressButton('Copy Building code');

    expect(setStringAsync).toHaveBeenCalledWith('39430 94026');
  });

  it('does not show the previous building for a code that is typed offline', async () => {
    await searchAddress('39430 94026');
    await screen.findByRole('button', { name: 'Route' });

    setOnline(false);
    await fillField('Building code, name or area', '45012 92877');

    await waitFor(() => expect(screen.queryByRole('button', { name: 'Route' })).toBeNull());
  });

  it('says that a code is unknown', async () => {
    await searchAddress('99999 99999');

    expect(await screen.findByText(/No building has this code/)).toBeVisible();
  });
});
