import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useMarkAllRead } from '@/hooks/notifications/use-inbox';
import { useLocale } from '@/hooks/use-locale';

export function InboxActions({ hasUnread }: { hasUnread: boolean }): ReactElement {
  const { t } = useLocale();
  const markAllRead = useMarkAllRead();
  return (
    <>
      {hasUnread && (
        <IconButton
          icon="done-all"
          color="link"
          label={t('notifications.markAllRead')}
          isDisabled={markAllRead.isOffline || markAllRead.isPending}
          onPress={markAllRead.start}
        />
      )}
      <IconButton
        icon="tune"
        color="link"
        label={t('notifications.settings.title')}
        onPress={() => router.navigate('/settings/notifications')}
      />
    </>
  );
}
