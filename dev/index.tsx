import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { lazy, type ReactElement } from 'react';
import { LogBox } from 'react-native';
import { AppRoot } from '@/components/root/AppRoot';
import { createDependencies } from '@/services/create-dependencies';
import { createApiPushService } from '@/services/push/api-push-service';
import { registerPushBackgroundTask } from '@/services/push/background-task';
import { secureTokenStorage } from '@/storage/token-storage';
import { getDevApiUrl } from './api-url';
import { addMissingColorSchemeSetter } from './browser/appearance';
import { BrowserFrame } from './browser/BrowserFrame';
import { BrowserMap } from './browser/BrowserMap';
import { addMissingTextInputState } from './browser/text-input-state';
import { browserTokenStorage } from './browser/token-storage';
import { createFakePushService } from './fake-push-service';

// Expo Go logs this on import of expo-notifications. The app uses only local notifications.
LogBox.ignoreLogs([/expo-notifications.*Expo Go/s]);

const isBrowser = process.env.EXPO_OS === 'web';

// react-native-maps cannot be bundled for a browser. Metro drops the import only when the
// condition is written in place.
const MapComponent =
  process.env.EXPO_OS === 'web'
    ? BrowserMap
    : lazy(async () => ({ default: (await import('@/components/map/NativeMap')).NativeMap }));

const apiUrl = getDevApiUrl();
const dependencies = createDependencies({
  apiUrl,
  tokenStorage: isBrowser ? browserTokenStorage : secureTokenStorage,
  MapComponent,
  createPushService: (client) => createFakePushService(createApiPushService(client), apiUrl),
});
void registerPushBackgroundTask(dependencies);

if (isBrowser) {
  addMissingColorSchemeSetter();
  addMissingTextInputState();
}

function DevApp(): ReactElement {
  const app = <AppRoot dependencies={dependencies} routes={require.context('../app')} />;
  return isBrowser ? <BrowserFrame>{app}</BrowserFrame> : app;
}

registerRootComponent(DevApp);
