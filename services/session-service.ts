import { router } from 'expo-router';
import { deletePersonalFiles } from '@/storage/personal-files';
import type { TokenStorage } from '@/storage/token-storage';
import { clearPersonalStores, loadPersistedStores } from '@/stores/persisted-store';
import { personalDataOwnerStore, sessionStore, type Session } from '@/stores/session-store';
import { dismissAllToasts } from '@/stores/toast-store';
import type { OfflineCache } from './offline-cache';
import { dismissSystemNotifications } from './push/system-notification';

export interface SessionService {
  /** Loads the stores, the session and the cache from the phone. It makes no request. */
  restoreSession(): Promise<void>;
  startSession(session: Session): Promise<void>;
  /** Keeps open screens, drafts and a pending payment, for the same user's next sign-in. */
  expireSession(): Promise<void>;
  /** Removes everything personal from the phone. */
  endSession(): Promise<void>;
}

async function clearPersonalData(): Promise<void> {
  deletePersonalFiles();
  await clearPersonalStores();
}

/** A screen's route parameters and typed text can hold a plate or an application number. */
function closeStackScreens(): void {
  if (router.canDismiss()) {
    router.dismissAll();
  }
}

export function createSessionService(
  tokenStorage: TokenStorage,
  offlineCache: OfflineCache,
): SessionService {
  let hasScreensOfExpiredSession = false;

  async function expireSession(): Promise<void> {
    hasScreensOfExpiredSession = router.canDismiss();
    sessionStore.setState({ session: null });
    dismissAllToasts();
    await Promise.all([
      tokenStorage.deleteValue(),
      offlineCache.changeOwner(null),
      dismissSystemNotifications(),
    ]);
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
      const { userId: ownerId } = personalDataOwnerStore.getState();
      if (ownerId !== session.userId) {
        if (ownerId !== null && hasScreensOfExpiredSession) {
          closeStackScreens();
        }
        await clearPersonalData();
        await personalDataOwnerStore.setState({ userId: session.userId });
      }
      await tokenStorage.writeValue(JSON.stringify(session));
      sessionStore.setState({ session });
      await offlineCache.changeOwner(session.userId);
    },

    expireSession,

    async endSession() {
      closeStackScreens();
      await Promise.all([expireSession(), clearPersonalData()]);
    },
  };
}
