import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { NativeMap } from '@/components/map/NativeMap';
import { AppRoot } from '@/components/root/AppRoot';
import { createDependencies } from '@/services/create-dependencies';
import { createApiPushService } from '@/services/push/api-push-service';
import { registerPushBackgroundTask } from '@/services/push/background-task';
import { secureTokenStorage } from '@/storage/token-storage';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, but is ${apiUrl}`);
}

const dependencies = createDependencies({
  apiUrl,
  tokenStorage: secureTokenStorage,
  MapComponent: NativeMap,
  createPushService: createApiPushService,
});
void registerPushBackgroundTask(dependencies);

function App(): ReactElement {
  return <AppRoot dependencies={dependencies} routes={require.context('./app')} />;
}

registerRootComponent(App);
