import type { ReactElement } from 'react';
import { StateMessage } from '@/components/ui/StateMessage';
import { useLocale } from '@/hooks/use-locale';
import { openLinkAccountForm } from '@/services/navigation';
import type { Provider } from '@/types/api';

export function NoLinkedAccounts({ provider }: { provider?: Provider }): ReactElement {
  const { t } = useLocale();
  return (
    <StateMessage
      icon="add-link"
      title={t('linkedAccounts.emptyTitle')}
      message={t('linkedAccounts.emptyMessage')}
      button={{ label: t('linkedAccounts.link'), onPress: () => openLinkAccountForm(provider) }}
    />
  );
}
