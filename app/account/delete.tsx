import { useState, type ReactElement } from 'react';
import { PersonalDataRows } from '@/components/account/PersonalDataRows';
import { PendingPaymentNotice } from '@/components/payments/PendingPaymentNotice';
import { ProfileSection } from '@/components/profile/ProfileSection';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useDeleteAccount } from '@/hooks/account/use-delete-account';
import { useLocale } from '@/hooks/use-locale';

export default function DeleteAccountScreen(): ReactElement {
  const { t } = useLocale();
  const deleteAction = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const title = t('accountDeletion.title');

  return (
    <Screen
      title={title}
      footer={<Button variant="danger" label={title} onPress={() => setIsConfirming(true)} />}
    >
      <PendingPaymentNotice />
      <PersonalDataRows title={t('accountDeletion.removed')} />
      <ProfileSection title={t('accountDeletion.kept')}>
        <ListRow
          icon="receipt"
          title={t('accountDeletion.receipts.title')}
          subtitle={t('accountDeletion.receipts.text')}
        />
        <ListRow
          icon="account-balance"
          title={t('accountDeletion.agencyRecords.title')}
          subtitle={t('accountDeletion.agencyRecords.text')}
        />
      </ProfileSection>
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('accountDeletion.confirmTitle')}
        message={t('accountDeletion.confirmMessage')}
        confirmLabel={t('accountDeletion.confirm')}
        action={deleteAction}
      />
    </Screen>
  );
}
