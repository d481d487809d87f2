import type { BackendUser } from './temporary-backend';

/** The AsyncStorage entries of a phone that is past onboarding, and signed in when `user` is given. */
export function createDeviceStorageEntries(
  user: BackendUser | null,
  preferences: object,
): [string, string][] {
  const stateByStoreName = {
    'device.preferences': { hasCompletedOnboarding: true, ...preferences },
    'personal.owner': { userId: user?.userId ?? null },
  };
  return Object.entries(stateByStoreName).map(([storeName, state]) => [
    `liwan.store.${storeName}`,
    JSON.stringify({ state, version: 1 }),
  ]);
}
