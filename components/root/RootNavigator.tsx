import { LocaleDirContext } from '@react-navigation/native';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { AppLockGate } from '@/components/app-lock/AppLockGate';
import { SheetProvider } from '@/components/ui/SheetProvider';
import { useIsUpdateRequired } from '@/hooks/root/use-is-update-required';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import { AppEffects } from './AppEffects';
import { renderGuardedScreen } from './RouteGuard';
import { ToastHost } from './ToastHost';
import { UpdateScreen } from './UpdateScreen';

export function RootNavigator(): ReactElement {
  const { tw, scheme } = useTheme();
  const { direction } = useLocale();
  const isUpdateRequired = useIsUpdateRequired();
  return (
    <LocaleDirContext value={direction}>
      {isUpdateRequired ? (
        <UpdateScreen />
      ) : (
        <AppLockGate>
          <SheetProvider>
            <Stack
              screenLayout={renderGuardedScreen}
              screenOptions={{ headerShown: false, contentStyle: tw('bg-background') }}
            />
          </SheetProvider>
          <ToastHost />
          <AppEffects />
        </AppLockGate>
      )}
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
    </LocaleDirContext>
  );
}
