import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { LocaleDirContext } from '@react-navigation/native';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import { AppEffects } from './AppEffects';
import { renderGuardedScreen } from './RouteGuard';
import { ToastHost } from './ToastHost';

export function RootNavigator(): ReactElement {
  const { tw, scheme } = useTheme();
  const { direction } = useLocale();
  return (
    <LocaleDirContext value={direction}>
      <BottomSheetModalProvider>
        <Stack
          screenLayout={renderGuardedScreen}
          screenOptions={{ headerShown: false, contentStyle: tw('bg-background') }}
        />
      </BottomSheetModalProvider>
      <ToastHost />
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <AppEffects />
    </LocaleDirContext>
  );
}
