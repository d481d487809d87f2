import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BillsView } from '@/components/bills/BillsView';
import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import { IconButton } from '@/components/ui/IconButton';
import { BILL_PROVIDERS } from '@/constants/agencies';
import { useLocale } from '@/hooks/use-locale';
import { openLinkAccountForm } from '@/services/navigation';

export default function ProviderBillsScreen(): ReactElement {
  const { t } = useLocale();
  const params = useLocalSearchParams();
  const provider = BILL_PROVIDERS.find((candidate) => candidate === params.provider);

  if (!provider) {
    return <NotFoundScreen />;
  }
  return (
    <BillsView
      provider={provider}
      title={t(`agencies.${provider}`)}
      headerTrailing={
        <IconButton
          icon="add"
          color="link"
          label={t('linkedAccounts.linkAnother')}
          onPress={() => openLinkAccountForm(provider)}
        />
      }
    />
  );
}
