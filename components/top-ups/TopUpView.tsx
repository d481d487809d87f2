import { useState, type ReactElement } from 'react';
import { AccountSelector } from '@/components/linked-accounts/AccountSelector';
import { NoLinkedAccounts } from '@/components/linked-accounts/NoLinkedAccounts';
import { ChosenAmountButton } from '@/components/payments/ChosenAmountButton';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useChosenAmount } from '@/hooks/payments/use-chosen-amount';
import { useTopUpAccounts } from '@/hooks/top-ups/use-top-up-accounts';
import { useLocale } from '@/hooks/use-locale';
import { openLinkAccountForm } from '@/services/navigation';
import type { Schema } from '@/types/api';
import { TopUpForm } from './TopUpForm';

export function TopUpView({ provider }: { provider: Schema<'TopUpProvider'> }): ReactElement {
  const { t } = useLocale();
  const accountsQuery = useTopUpAccounts(provider);
  const accounts = accountsQuery.data?.items ?? [];
  const [selectedId, setSelectedId] = useState<string | null>(null);
  // The default is the newest account, so that one linked from this screen is the one topped up.
  const account = accounts.find(({ id }) => id === selectedId) ?? accounts.at(-1);
  const amount = useChosenAmount(account?.amountOptions ?? undefined);

  function linkAnotherAccount(): void {
    setSelectedId(null);
    openLinkAccountForm(provider);
  }

  return (
    <Screen
      title={t('payments.itemTitles.topup', { agency: t(`agencies.${provider}`) })}
      onRefresh={accountsQuery.refetch}
      headerTrailing={
        account && (
          <IconButton
            icon="add"
            color="link"
            label={t('linkedAccounts.linkAnother')}
            onPress={linkAnotherAccount}
          />
        )
      }
      footer={
        account?.amountOptions && (
          <ChosenAmountButton
            label={t('topUps.topUp')}
            amount={amount}
            item={{
              kind: 'topup',
              refId: account.id,
              agency: provider,
              subject: account.accountNumber,
            }}
          />
        )
      }
    >
      <QueryView
        query={accountsQuery}
        emptyState={<NoLinkedAccounts provider={provider} message={t('topUps.noAccountMessage')} />}
      >
        {() =>
          account && (
            <>
              <AccountSelector
                accounts={accounts}
                selectedId={account.id}
                onSelect={setSelectedId}
              />
              <TopUpForm account={account} amount={amount} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
