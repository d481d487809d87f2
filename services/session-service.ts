import { deletePersonalFiles } from '@/storage/personal-files';
import type { TokenStorage } from '@/storage/token-storage';
import { clearPersonalStores, loadPersistedStores } from '@/stores/persisted-store';
import { personalDataOwnerStore, sessionStore, type Session } from '@/stores/session-store';
import type { OfflineCache } from './offline-cache';

export interface SessionService {
  /** Loads the stores, the session and the cache from the phone. It makes no request. */
  restoreSession(): Promise<void>;
  startSession(session: Session): Promise<void>;
  /** Keeps drafts and a pending payment, for the same user's next sign-in. */
  expireSession(): Promise<void>;
  /** Removes everything personal from the phone. */
  endSession(): Promise<void>;
}

async function clearPersonalData(): Promise<void> {
  deletePersonalFiles();
  await clearPersonalStores();
}

export function createSessionService(
  tokenStorage: TokenStorage,
  offlineCache: OfflineCache,
): SessionService {
  async function expireSession(): Promise<void> {
    sessionStore.setState({ session: null });
    await Promise.all([tokenStorage.deleteValue(), offlineCache.changeOwner(null)]);
  }

  return {
    async restoreSession() {
      const [storedValue] = await Promise.all([tokenStorage.readValue(), loadPersistedStores()]);
      const storedSession = storedValue ? (JSON.parse(storedValue) as Session) : null;
      const { userId: ownerId } = personalDataOwnerStore.getState();
      // Without an owner, the app was reinstalled (iOS keeps the keychain) or killed mid sign-out.
      if (storedSession && ownerId === null) {
        await Promise.all([tokenStorage.deleteValue(), clearPersonalData()]);
      }
      const session = storedSession?.userId === ownerId ? storedSession : null;
      sessionStore.setState({ session });
      await offlineCache.restoreCache(session?.userId ?? null);
    },

    async startSession(session) {
      if (personalDataOwnerStore.getState().userId !== session.userId) {
        await clearPersonalData();
        await personalDataOwnerStore.setState({ userId: session.userId });
      }
      await tokenStorage.writeValue(JSON.stringify(session));
      sessionStore.setState({ session });
      await offlineCache.changeOwner(session.userId);
    },

    expireSession,

    async endSession() {
      await Promise.all([expireSession(), clearPersonalData()]);
    },
  };
}
