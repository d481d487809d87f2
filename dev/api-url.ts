import Constants from 'expo-constants';

/** Defaults to the machine that serves the bundle, which a phone reaches by its LAN address. */
export function getDevApiUrl(): string {
  const bundleHost = Constants.expoConfig?.hostUri ?? window.location.host;
  const { hostname } = new URL(`http://${bundleHost}`);
  const apiPort = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '3000';
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${apiPort}`;
}
