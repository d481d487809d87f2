import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { BrandMark } from '@/components/ui/BrandMark';
import { IsLockedContext } from '@/context/app-lock';
import { useAppLock } from '@/hooks/app-lock/use-app-lock';
import { useTheme } from '@/hooks/use-theme';
import { LockScreen } from './LockScreen';

/** Hides its children without unmounting them, so that screens and typed text survive a lock. */
export function AppLockGate({ children }: PropsWithChildren): ReactElement {
  const { tw } = useTheme();
  const { isLocked, isInactive, unlockApp } = useAppLock();
  return (
    <>
      <View
        // Without this, hiding the view would move its native children to a new parent.
        collapsable={false}
        aria-hidden={isLocked}
        style={[tw('flex-1'), isLocked && { opacity: 0, pointerEvents: 'none' }]}
      >
        <IsLockedContext value={isLocked}>{children}</IsLockedContext>
      </View>
      {isLocked && (
        <View style={tw('absolute inset-0')}>
          <LockScreen isAppActive={!isInactive} onUnlock={unlockApp} />
        </View>
      )}
      {isInactive && !isLocked && (
        <View style={tw('absolute inset-0 items-center justify-center bg-background')}>
          <BrandMark size={96} />
        </View>
      )}
    </>
  );
}
