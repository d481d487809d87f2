import { createPersistedStore } from './persisted-store';

interface PushState {
  /** Identifies this installation. Null until its first use. */
  token: string | null;
  /** The messages of the last poll, which the next poll acknowledges. */
  receivedIds: string[];
}

export const pushStore = createPersistedStore<PushState>('device', 'push', {
  token: null,
  receivedIds: [],
});
