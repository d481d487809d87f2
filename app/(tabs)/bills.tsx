import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BillsView } from '@/components/bills/BillsView';
import { Button } from '@/components/ui/Button';
import { useLocale } from '@/hooks/use-locale';

export default function BillsScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <BillsView
      title={t('bills.title')}
      headerTrailing={
        <Button
          variant="link"
          label={t('linkedAccounts.title')}
          onPress={() => router.navigate('/linked-accounts')}
        />
      }
    />
  );
}
