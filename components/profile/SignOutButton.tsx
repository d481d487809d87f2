import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useSignOut } from '@/hooks/auth/use-sign-out';
import { useAction } from '@/hooks/use-action';
import { useLocale } from '@/hooks/use-locale';

export function SignOutButton(): ReactElement {
  const { t } = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOutAction = useAction({ run: useSignOut() });
  return (
    <>
      <Button
        variant="secondary"
        icon="logout"
        label={t('auth.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('profile.signOutTitle')}
        message={t('profile.signOutMessage')}
        confirmLabel={t('profile.confirmSignOut')}
        // Signing out needs no connection.
        action={{ ...signOutAction, isOffline: false }}
      />
    </>
  );
}
