import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { lazy, type ReactElement } from 'react';
import { AppRoot } from '@/components/root/AppRoot';
import { createDependencies } from '@/services/create-dependencies';
import { secureTokenStorage } from '@/storage/token-storage';
import { getDevApiUrl } from './api-url';
import { addMissingColorSchemeSetter } from './browser/appearance';
import { BrowserFrame } from './browser/BrowserFrame';
import { BrowserMap } from './browser/BrowserMap';
import { addMissingTextInputState } from './browser/text-input-state';
import { browserTokenStorage } from './browser/token-storage';

const isBrowser = process.env.EXPO_OS === 'web';

// react-native-maps cannot be bundled for a browser. Metro drops the import only when the
// condition is written in place.
const MapComponent =
  process.env.EXPO_OS === 'web'
    ? BrowserMap
    : lazy(async () => ({ default: (await import('@/components/map/NativeMap')).NativeMap }));

const dependencies = createDependencies({
  apiUrl: getDevApiUrl(),
  tokenStorage: isBrowser ? browserTokenStorage : secureTokenStorage,
  MapComponent,
});

if (isBrowser) {
  addMissingColorSchemeSetter();
  addMissingTextInputState();
}

function DevApp(): ReactElement {
  const app = <AppRoot dependencies={dependencies} routes={require.context('../app')} />;
  return isBrowser ? <BrowserFrame>{app}</BrowserFrame> : app;
}

registerRootComponent(DevApp);
