import type { ReactElement } from 'react';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useUnlinkAccount } from '@/hooks/linked-accounts/use-unlink-account';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';

interface UnlinkAccountSheetProps {
  account: Schema<'LinkedAccount'>;
  isOpen: boolean;
  onClose: () => void;
}

export function UnlinkAccountSheet({
  account,
  isOpen,
  onClose,
}: UnlinkAccountSheetProps): ReactElement {
  const { t } = useLocale();
  const unlinkAction = useUnlinkAccount(account.id, onClose);
  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('linkedAccounts.deleteTitle')}
      message={t('linkedAccounts.deleteMessage', {
        name: t(`agencies.${account.provider}`),
        accountNumber: account.accountNumber,
      })}
      confirmLabel={t('linkedAccounts.confirmDelete')}
      action={unlinkAction}
    />
  );
}
