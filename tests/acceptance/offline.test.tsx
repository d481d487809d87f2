import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS } from '@/constants/time';
import { CACHE_STORAGE_KEY } from '@/storage/cache-persister';
import {
  backend,
  killApp,
  launchApp,
  readDeviceStorage,
  restartApp,
  setPhoneTime,
  waitUntilCached,
} from '../support/app';
import { createUserWithBill } from '../support/bills';
import { emitNetworkState } from '../support/native-mocks/netinfo';
import { interceptRequests, setOnline } from '../support/network';
import {
  pressButton,
  pressControl,
  signInOnScreen,
  signOutOnScreen,
} from '../support/user-actions';

async function launchWithCachedBill() {
  const user = await createUserWithBill();
  await launchApp({ route: '/bills', user });
  await waitUntilCached(user.accountNumber);
  return user;
}

it.each([
  ['25 hours', 25 * HOUR_MS],
  ['30 days', 30 * DAY_MS],
])('shows cached bills, signed in, on an offline start after %s', async (_name, elapsedMs) => {
  await launchWithCachedBill();
  setOnline(false);
  setPhoneTime(Date.now() + elapsedMs);

  await restartApp('/bills');

  expect(await screen.findByText('AED 612.40')).toBeVisible();
  expect(screen.getByText(/^You're offline. Last updated \d+ \w+ \d{4}/)).toBeVisible();
});

it('disables paying while offline', async () => {
  await launchWithCachedBill();
  await pressControl('checkbox', /Electricity and water/);

  setOnline(false);

  expect(screen.getByRole('button', { name: /^Pay 1 bill/ })).toBeDisabled();
});

it('keeps data and its original time after a failed refetch and an offline restart', async () => {
  setPhoneTime('2030-01-01T04:15:00Z');
  await launchApp({ route: '/weather' });
  await waitUntilCached('/weather');
  setPhoneTime('2030-01-01T06:00:00Z');
  interceptRequests(async () => new Response(null, { status: 503 }));
  await restartApp('/weather');
  await waitUntilCached('"errorUpdateCount":1');
  setOnline(false);

  await restartApp('/weather');

  expect(await screen.findByText("You're offline. Last updated 8:15 AM")).toBeVisible();
  expect(screen.getByText('By hour')).toBeVisible();
});

it('stores nothing of a user once they have signed out', async () => {
  const user = await launchWithCachedBill();

  await signOutOnScreen();

  expect(await readDeviceStorage()).not.toMatch(new RegExp(`${user.accountNumber}|${user.userId}`));
});

it("shows and stores nothing of the first user after a second user's sign-in", async () => {
  const [firstUser, secondUser] = [await launchWithCachedBill(), await backend.signIn()];
  await signOutOnScreen();

  await pressControl('tab', 'Bills');
  await signInOnScreen(secondUser.identifier);

  expect(await screen.findByText('No linked accounts yet')).toBeVisible();
  await waitUntilCached(secondUser.userId);
  expect(await readDeviceStorage()).not.toContain(firstUser.accountNumber);
});

it.each([null, false])(
  'stays online when isInternetReachable is %s',
  async (isInternetReachable) => {
    await launchApp({ route: '/sign-in' });

    act(() => emitNetworkState({ isConnected: true, isInternetReachable }));

    expect(screen.getByRole('button', { name: 'Send code' })).toBeEnabled();
  },
);

it("discards an older version's cache, and keeps preferences and the payment id", async () => {
  const user = await launchWithCachedBill();
  await pressControl('checkbox', /Electricity and water/);
  await pressButton(/^Pay 1 bill/);
  killApp();
  const storedCheckout = await AsyncStorage.getItem('liwan.store.personal.checkout');
  const oldCache = { buster: `0.9.0:${user.userId}`, timestamp: Date.now(), clientState: [1, 2] };
  await AsyncStorage.setItem(CACHE_STORAGE_KEY, JSON.stringify(oldCache));
  setOnline(false);

  await restartApp('/bills');

  expect(await screen.findByText('This will load when you are back online.')).toBeVisible();
  expect(await AsyncStorage.getItem('liwan.store.personal.checkout')).toBe(storedCheckout);
});
