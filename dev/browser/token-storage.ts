import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TokenStorage } from '@/storage/token-storage';

const STORAGE_KEY = 'liwan.dev.session';

/** A browser has no keychain. */
export const browserTokenStorage: TokenStorage = {
  readValue: () => AsyncStorage.getItem(STORAGE_KEY),
  writeValue: (value) => AsyncStorage.setItem(STORAGE_KEY, value),
  deleteValue: () => AsyncStorage.removeItem(STORAGE_KEY),
};
