import {
  addEventListener as subscribeToNetwork,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

// isInternetReachable is ignored, as it is often null or false while the API answers. Its probe
// would call a Google server every minute on iOS.
configureNetInfo({ reachabilityShouldRun: () => false });

/** Tells react-query when the phone is online and when the app is in the foreground. */
export function useDeviceSignals(): void {
  useEffect(
    () => subscribeToNetwork(({ isConnected }) => onlineManager.setOnline(isConnected !== false)),
    [],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
