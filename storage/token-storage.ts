import * as SecureStore from 'expo-secure-store';

/** Holds one secret value: the serialized session. */
export interface TokenStorage {
  readValue(): Promise<string | null>;
  writeValue(value: string): Promise<void>;
  deleteValue(): Promise<void>;
}

const STORAGE_KEY = 'liwan.session';

// A background task can read the token while the phone is locked; a backup cannot.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  readValue: () => SecureStore.getItemAsync(STORAGE_KEY, OPTIONS),
  writeValue: (value) => SecureStore.setItemAsync(STORAGE_KEY, value, OPTIONS),
  deleteValue: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
};
