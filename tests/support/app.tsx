import path from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, render, screen, waitFor } from '@testing-library/react-native';
import requireContext from 'expo-router/build/testing-library/require-context-ponyfill';
import { View } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import { AppRoot } from '@/components/root/AppRoot';
import { createDeviceStorageEntries } from '@/dev/backend/device-storage';
import { TemporaryBackend, type BackendUser } from '@/dev/backend/temporary-backend';
import { BrowserMap } from '@/dev/browser/BrowserMap';
import { createDependencies, type Dependencies } from '@/services/create-dependencies';
import { createApiPushService } from '@/services/push/api-push-service';
import { CACHE_STORAGE_KEY } from '@/storage/cache-persister';
import { secureTokenStorage } from '@/storage/token-storage';
import { outageStore } from '@/stores/outage-store';
import { toastStore } from '@/stores/toast-store';
import { mockLaunch } from './native-mocks/linking';
import './network';

/** On a cold cache, the first launch includes Babel's transform of the screens. */
const LAUNCH_TIMEOUT_MS = 90_000;

/** This test file's API, simulator and database. */
export const backend = new TemporaryBackend(globalThis.stackProcess);

const routes = requireContext(path.join(__dirname, '../../app'));
const realNow = Date.now;
let runningApp: { dependencies: Dependencies; unmount: () => void } | null = null;

setUpTests();
configure({ asyncUtilTimeout: 20_000 });

/** Ends the app as the system would: memory is lost and storage is kept. */
export function killApp() {
  if (runningApp) {
    runningApp.dependencies.offlineCache.stopSaving();
    runningApp.unmount();
    runningApp.dependencies.queryClient.clear();
    runningApp = null;
    outageStore.setState(outageStore.getInitialState());
    toastStore.setState(toastStore.getInitialState());
  }
}

export function createTestDependencies(createPushService = createApiPushService) {
  return createDependencies({
    apiUrl: backend.apiUrl,
    tokenStorage: secureTokenStorage,
    MapComponent: BrowserMap,
    createPushService,
  });
}

/** Starts the app at `route` with whatever the phone has stored. */
export async function restartApp(route = '/', createPushService = createApiPushService) {
  killApp();
  mockLaunch.url = `liwan://${route}`;
  const dependencies = createTestDependencies(createPushService);
  const { unmount } = render(
    <View>
      <AppRoot dependencies={dependencies} routes={routes} />
    </View>,
  );
  runningApp = { dependencies, unmount };
  await screen.findAllByRole(/button|tab/, {}, { timeout: LAUNCH_TIMEOUT_MS });
}

interface LaunchOptions {
  route?: string;
  /** Omit it for a guest. */
  user?: BackendUser;
  preferences?: object;
}

/** Starts the app on a phone that is past onboarding, in English unless `preferences` differ. */
export async function launchApp({ route, user = null, preferences }: LaunchOptions = {}) {
  await AsyncStorage.multiSet(createDeviceStorageEntries(user, { language: 'en', ...preferences }));
  if (user) {
    await secureTokenStorage.writeValue(JSON.stringify({ token: user.token, userId: user.userId }));
  }
  await restartApp(route);
}

/** Waits until no query is fetching, which covers those that show no loading state. */
export async function waitUntilFetched() {
  await waitFor(() => expect(runningApp.dependencies.queryClient.isFetching()).toBe(0));
}

/** Returns every key and value in AsyncStorage as one string. */
export async function readDeviceStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** Waits for the throttled cache write that contains `text`. */
export async function waitUntilCached(text: string) {
  await waitFor(async () => expect(await AsyncStorage.getItem(CACHE_STORAGE_KEY)).toContain(text));
}

/** Moves the phone's clock to `instant`, from where it keeps running. */
export function setPhoneTime(instant: string | number) {
  const offsetMs = new Date(instant).getTime() - realNow();
  Date.now = () => realNow() + offsetMs;
}

beforeAll(() => backend.start());
afterAll(() => backend.stop());

beforeEach(async () => {
  // Responses of a real server arrive outside act(), as they do on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await AsyncStorage.clear();
});

afterEach(async () => {
  killApp();
  Date.now = realNow;
  await backend.clearFaults();
});
