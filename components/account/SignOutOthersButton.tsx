import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useDependencies } from '@/context/dependencies';
import { useLocale } from '@/hooks/use-locale';
import { DeviceSignOutSheet } from './DeviceSignOutSheet';

export function SignOutOthersButton(): ReactElement {
  const { t } = useLocale();
  const { client } = useDependencies();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        label={t('account.devices.signOutOthers')}
        onPress={() => setIsConfirming(true)}
      />
      <DeviceSignOutSheet
        title={t('account.devices.signOutOthersTitle')}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        deleteSessions={() => client.DELETE('/me/sessions')}
      />
    </>
  );
}
