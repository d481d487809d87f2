import { useEffect, useState } from 'react';
import { AppState, Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { authenticateDeviceOwner } from '@/services/device-authentication';
import { appLockStore } from '@/stores/app-lock-store';
import { showToast } from '@/stores/toast-store';
import { useIsSignedIn } from '../auth/use-is-signed-in';
import { useLocale } from '../use-locale';

interface AppLock {
  isLocked: boolean;
  /** True while the lock is on and the app is in the app switcher or the background. */
  isInactive: boolean;
  unlockApp: () => Promise<void>;
}

const UNLOCKED_STATE = { isLocked: false, isInactive: false };

/** Locks at launch and whenever the app goes to the background, if the user has turned that on. */
export function useAppLock(): AppLock {
  const { t } = useLocale();
  const isSignedIn = useIsSignedIn();
  const isEnabled = useStore(appLockStore, (state) => state.isEnabled) && isSignedIn;
  const [lockState, setLockState] = useState(() => ({
    isLocked: isEnabled,
    // iOS also mounts the app when it launches it for a background task.
    isInactive: isEnabled && AppState.currentState === 'background',
  }));

  if (!isEnabled && (lockState.isLocked || lockState.isInactive)) {
    setLockState(UNLOCKED_STATE);
  }

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        Keyboard.dismiss();
      }
      setLockState(({ isLocked }) => ({
        isLocked: isLocked || appState === 'background',
        isInactive: appState !== 'active',
      }));
    });
    return () => subscription.remove();
  }, [isEnabled]);

  async function unlockApp(): Promise<void> {
    const result = await authenticateDeviceOwner(t);
    if (result === 'succeeded') {
      setLockState(UNLOCKED_STATE);
    } else if (result === 'not_enrolled') {
      // Removing the phone's passcode required that passcode, and nothing could unlock the app now.
      appLockStore.setState({ isEnabled: false });
      showToast(t('appLock.turnedOff'), 'warning');
    }
  }

  return { ...lockState, unlockApp };
}
