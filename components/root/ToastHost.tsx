import { use, useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Notice } from '@/components/ui/Notice';
import { Touchable } from '@/components/ui/Touchable';
import { FLOATING_SHADOW } from '@/constants/theme';
import { IsLockedContext } from '@/context/app-lock';
import { useScreenInsets } from '@/hooks/use-screen-insets';
import { useTheme } from '@/hooks/use-theme';
import { dismissToast, toastStore } from '@/stores/toast-store';

const CONFIRMATION_DURATION_MS = 2500;
const MESSAGE_DURATION_MS = 6000;

export function ToastHost(): ReactElement | null {
  const { tw } = useTheme();
  const { top } = useScreenInsets();
  const isLocked = use(IsLockedContext);
  // Toasts wait while the app is locked, or they would expire unseen.
  const toast = useStore(toastStore, (state) => (isLocked ? undefined : state.toasts[0]));

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const durationMs = toast.tone === 'success' ? CONFIRMATION_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(dismissToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  return (
    <View style={[tw('absolute inset-x-4 mt-2 rounded-card'), { top, boxShadow: FLOATING_SHADOW }]}>
      <Touchable
        onPress={() => {
          dismissToast();
          toast.onPress?.();
        }}
      >
        <Notice tone={toast.tone} message={toast.message} />
      </Touchable>
    </View>
  );
}
