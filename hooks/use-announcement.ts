import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { IsLockedContext } from '@/context/app-lock';

/** Has the screen reader speak `message` when it appears or changes, unless the lock covers it. */
export function useAnnouncement(message: string | null | undefined): void {
  const isLocked = use(IsLockedContext);
  useEffect(() => {
    if (message && !isLocked) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, isLocked]);
}
