import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IdentityRecordList } from '@/components/identity/IdentityRecordList';
import { TenancyContractCard } from '@/components/tenancy/TenancyContractCard';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useTenancyContracts } from '@/hooks/tenancy/use-tenancy-contracts';
import { useLocale } from '@/hooks/use-locale';

export default function TenancyScreen(): ReactElement {
  const { t } = useLocale();
  const contractsQuery = useTenancyContracts();
  return (
    <Screen title={t('tenancy.title')} isScrollable={false}>
      <IdentityRecordList
        query={contractsQuery}
        renderCard={(contract) => <TenancyContractCard contract={contract} />}
        emptyState={
          <StateMessage
            icon="apartment"
            title={t('tenancy.emptyTitle')}
            message={t('tenancy.emptyMessage')}
            button={{
              label: t('tenancy.checkIncrease'),
              onPress: () => router.navigate('/rent-calculator'),
            }}
          />
        }
      />
    </Screen>
  );
}
