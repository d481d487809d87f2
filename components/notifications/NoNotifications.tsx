import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StateMessage } from '@/components/ui/StateMessage';
import { useLocale } from '@/hooks/use-locale';

export function NoNotifications(): ReactElement {
  const { t } = useLocale();
  return (
    <StateMessage
      icon="notifications-none"
      title={t('notifications.emptyTitle')}
      message={t('notifications.emptyMessage')}
      button={{
        label: t('notifications.chooseAlerts'),
        variant: 'secondary',
        onPress: () => router.navigate('/settings/notifications'),
      }}
    />
  );
}
