import { useEffect, useRef, type ReactElement } from 'react';
import { BackHandler } from 'react-native';
import { BlockingScreen } from '@/components/root/BlockingScreen';
import { Button } from '@/components/ui/Button';
import { useSignOut } from '@/hooks/auth/use-sign-out';
import { useAndroidBackButton } from '@/hooks/use-android-back-button';
import { useLocale } from '@/hooks/use-locale';

interface LockScreenProps {
  isAppActive: boolean;
  onUnlock: () => void;
}

export function LockScreen({ isAppActive, onUnlock }: LockScreenProps): ReactElement {
  const { t } = useLocale();
  const signOut = useSignOut();
  const hasPromptedRef = useRef(false);
  useAndroidBackButton(BackHandler.exitApp);

  // Prompts once: closing the system's prompt makes the app active again, which would reopen it.
  useEffect(() => {
    if (isAppActive && !hasPromptedRef.current) {
      hasPromptedRef.current = true;
      onUnlock();
    }
  }, [isAppActive, onUnlock]);

  return (
    <BlockingScreen
      icon="lock"
      title={t('appLock.lockedTitle')}
      message={t('appLock.lockedMessage')}
      footer={
        <>
          <Button icon="fingerprint" label={t('appLock.unlock')} onPress={onUnlock} />
          <Button variant="link" label={t('appLock.signOutInstead')} onPress={signOut} />
        </>
      }
    />
  );
}
