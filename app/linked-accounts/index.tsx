import type { ReactElement } from 'react';
import { LinkedAccountList } from '@/components/linked-accounts/LinkedAccountList';
import { NoLinkedAccounts } from '@/components/linked-accounts/NoLinkedAccounts';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useLinkedAccounts } from '@/hooks/linked-accounts/use-linked-accounts';
import { useLocale } from '@/hooks/use-locale';
import { openLinkAccountForm } from '@/services/navigation';

export default function LinkedAccountsScreen(): ReactElement {
  const { t } = useLocale();
  const accountsQuery = useLinkedAccounts();
  const hasAccounts = Boolean(accountsQuery.data?.items.length);

  return (
    <Screen
      title={t('linkedAccounts.title')}
      isScrollable={false}
      footer={
        hasAccounts && (
          <Button
            icon="add"
            label={t('linkedAccounts.linkAnother')}
            onPress={openLinkAccountForm}
          />
        )
      }
    >
      <QueryView query={accountsQuery} emptyState={<NoLinkedAccounts />}>
        {({ items }) => <LinkedAccountList accounts={items} onRefresh={accountsQuery.refetch} />}
      </QueryView>
    </Screen>
  );
}
