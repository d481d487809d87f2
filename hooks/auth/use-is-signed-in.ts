import { useStore } from 'zustand';
import { sessionStore } from '@/stores/session-store';

export function useIsSignedIn(): boolean {
  return useStore(sessionStore, (state) => state.session !== null);
}
