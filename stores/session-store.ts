import { createStore } from 'zustand';
import { createPersistedStore } from './persisted-store';

export interface Session {
  token: string;
  userId: string;
}

export const sessionStore = createStore<{ session: Session | null }>(() => ({ session: null }));

/** The user whose data the personal stores hold. It outlives an expired session. */
export const personalDataOwnerStore = createPersistedStore<{ userId: string | null }>(
  'personal',
  'owner',
  { userId: null },
);
