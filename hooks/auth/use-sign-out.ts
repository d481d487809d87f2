import { useStore } from 'zustand';
import { useDependencies } from '@/context/dependencies';
import { sessionStore } from '@/stores/session-store';

/** Signs out on the phone without waiting for the server, so it also works offline. */
export function useSignOut(): () => Promise<void> {
  const { client, sessionService } = useDependencies();
  const token = useStore(sessionStore, (state) => state.session?.token);

  return async () => {
    const headers = { authorization: `Bearer ${token}` };
    client.DELETE('/auth/session', { headers }).catch(() => {
      // The phone discards the only copy of the token, so the session expires unused.
    });
    await sessionService.endSession();
  };
}
