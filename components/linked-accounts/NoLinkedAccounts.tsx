import type { ReactElement } from 'react';
import { StateMessage } from '@/components/ui/StateMessage';
import { useLocale } from '@/hooks/use-locale';
import { openLinkAccountForm } from '@/services/navigation';
import type { Provider } from '@/types/api';

interface NoLinkedAccountsProps {
  provider?: Provider;
  /** Says what linking gives, where that is not bills. */
  message?: string;
}

export function NoLinkedAccounts({ provider, message }: NoLinkedAccountsProps): ReactElement {
  const { t } = useLocale();
  return (
    <StateMessage
      icon="add-link"
      title={t('linkedAccounts.emptyTitle')}
      message={message ?? t('linkedAccounts.emptyMessage')}
      button={{ label: t('linkedAccounts.link'), onPress: () => openLinkAccountForm(provider) }}
    />
  );
}
