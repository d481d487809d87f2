import { createPersistedStore } from './persisted-store';

/** Personal, so that signing out removes the lock together with the data that it protects. */
export const appLockStore = createPersistedStore('personal', 'app-lock', { isEnabled: false });
