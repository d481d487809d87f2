import type { ReactElement } from 'react';
import { NoLinkedAccounts } from '@/components/linked-accounts/NoLinkedAccounts';
import { LoadingRows } from '@/components/ui/LoadingRows';
import { StateMessage } from '@/components/ui/StateMessage';
import { useLinkedAccounts } from '@/hooks/linked-accounts/use-linked-accounts';
import { useLocale } from '@/hooks/use-locale';
import type { Provider } from '@/types/api';

interface NoBillsProps {
  provider?: Provider;
  onRefresh: () => void;
}

export function NoBills({ provider, onRefresh }: NoBillsProps): ReactElement {
  const { t } = useLocale();
  const { data: accounts, isLoading } = useLinkedAccounts();

  if (isLoading) {
    return <LoadingRows />;
  }
  if (!accounts?.items.some((account) => !provider || account.provider === provider)) {
    return <NoLinkedAccounts provider={provider} />;
  }
  return (
    <StateMessage
      icon="task-alt"
      tone="success"
      title={t('bills.noBillsTitle')}
      message={t('bills.noBillsMessage')}
      button={{ variant: 'secondary', label: t('bills.checkAgain'), onPress: onRefresh }}
    />
  );
}
