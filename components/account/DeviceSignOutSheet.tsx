import type { ReactElement } from 'react';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import type { SheetProps } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/use-action';
import { useLocale } from '@/hooks/use-locale';
import { showToast } from '@/stores/toast-store';

interface DeviceSignOutSheetProps extends SheetProps {
  deleteSessions: () => Promise<unknown>;
}

export function DeviceSignOutSheet({
  deleteSessions,
  ...sheetProps
}: DeviceSignOutSheetProps): ReactElement {
  const { t } = useLocale();
  const signOutAction = useAction({
    run: deleteSessions,
    onSuccess: () => {
      showToast(t('account.devices.signedOut'));
      sheetProps.onClose();
    },
  });
  return (
    <ConfirmationSheet
      {...sheetProps}
      message={t('account.devices.signOutMessage')}
      confirmLabel={t('profile.confirmSignOut')}
      action={signOutAction}
    />
  );
}
