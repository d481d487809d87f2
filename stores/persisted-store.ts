import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import {
  listStoreKeys,
  loadStoreStorage,
  STORE_KEY_PREFIX,
  storeStorage,
} from '@/storage/store-storage';

/** A `personal` store is emptied on sign-out, account deletion and another user's sign-in. */
type StoreScope = 'device' | 'personal';

/** `setState` returns a promise that resolves once the state is in storage. */
type PersistedStore<State> = Mutate<StoreApi<State>, [['zustand/persist', State]]>;

interface RegisteredStore {
  scope: StoreScope;
  loadState(): unknown;
  resetState(): unknown;
}

const registeredStores: RegisteredStore[] = [];

function getKeyPrefix(scope: StoreScope): string {
  return `${STORE_KEY_PREFIX}${scope}.`;
}

/** Stored fields override `initialState`, so adding a field needs no migration. */
export function createPersistedStore<State extends object>(
  scope: StoreScope,
  name: string,
  initialState: State,
): PersistedStore<State> {
  const store = createStore<State>()(
    persist(() => initialState, {
      name: getKeyPrefix(scope) + name,
      version: 1,
      storage: createJSONStorage<State>(() => storeStorage),
      merge: (storedState) => ({ ...initialState, ...(storedState as Partial<State>) }),
    }),
  );
  registeredStores.push({
    scope,
    loadState: () => store.persist.rehydrate(),
    resetState: () => store.setState(initialState, true),
  });
  return store;
}

/** Must finish before any store is read or written. */
export async function loadPersistedStores(): Promise<void> {
  await loadStoreStorage();
  await Promise.all(registeredStores.map((store) => store.loadState()));
}

export async function clearPersonalStores(): Promise<void> {
  const personalStores = registeredStores.filter((store) => store.scope === 'personal');
  await Promise.all(personalStores.map((store) => store.resetState()));

  // A store whose screen has not opened since launch exists in storage only.
  const personalKeys = listStoreKeys().filter((key) => key.startsWith(getKeyPrefix('personal')));
  await Promise.all(personalKeys.map((key) => storeStorage.removeItem(key)));
}
