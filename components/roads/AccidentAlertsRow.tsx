import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Toggle } from '@/components/ui/Toggle';
import { useAccidentSubscription } from '@/hooks/roads/use-accident-subscription';
import { useLocale } from '@/hooks/use-locale';

export function AccidentAlertsRow(): ReactElement {
  const { t } = useLocale();
  const { isSubscribed, updateAction } = useAccidentSubscription();
  return (
    <ListRow
      icon="notifications-active"
      title={t('roads.subscribe')}
      subtitle={updateAction.isOffline ? t('states.offlineWrite') : t('roads.subscribeHint')}
      control={
        <Toggle
          label={t('roads.subscribe')}
          isOn={isSubscribed}
          isDisabled={updateAction.isOffline || updateAction.isPending}
          onChange={updateAction.start}
        />
      }
    />
  );
}
