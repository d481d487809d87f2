import { useState, type ReactElement } from 'react';
import { AccountSelector } from '@/components/linked-accounts/AccountSelector';
import { NoLinkedAccounts } from '@/components/linked-accounts/NoLinkedAccounts';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { UTILITY_PROVIDERS } from '@/constants/agencies';
import { useLinkedAccounts } from '@/hooks/linked-accounts/use-linked-accounts';
import { useLocale } from '@/hooks/use-locale';
import { AccountConsumption } from './AccountConsumption';

export function ConsumptionView(): ReactElement {
  const { t } = useLocale();
  const accountsQuery = useLinkedAccounts();
  const linkedAccounts = accountsQuery.data?.items ?? [];
  const accounts = linkedAccounts.filter(({ provider }) => UTILITY_PROVIDERS.includes(provider));
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const account = accounts.find(({ id }) => id === selectedId) ?? accounts[0];

  return (
    <Screen title={t('consumption.title')} isScrollable={!account}>
      {account ? (
        <>
          <AccountSelector accounts={accounts} selectedId={account.id} onSelect={setSelectedId} />
          <AccountConsumption accountId={account.id} />
        </>
      ) : (
        <QueryView query={accountsQuery}>
          {() => (
            <NoLinkedAccounts
              provider="electricity_water"
              message={t('consumption.noAccountMessage')}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
