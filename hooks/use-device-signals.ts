import { addEventListener as subscribeToNetwork } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Tells react-query when the phone is online and when the app is in the foreground. */
export function useDeviceSignals(): void {
  // isInternetReachable is ignored: it is often null or false while the API answers.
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
