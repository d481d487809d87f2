import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import { NOTIFICATION_ICONS } from '@/constants/notification-icons';
import { useMarkRead } from '@/hooks/notifications/use-inbox';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import type { Schema } from '@/types/api';
import { getRecordRoute } from '@/utils/record-route';

interface NotificationRowProps {
  notification: Schema<'Notification'>;
}

export function InboxRow({ notification }: NotificationRowProps): ReactElement {
  const { tw } = useTheme();
  const { t, language, formatTime } = useLocale();
  const isNarrow = useIsNarrowLayout();
  const markRead = useMarkRead(notification.id);
  const isUnread = notification.readAt === null;

  function openRecord(): void {
    if (isUnread && !markRead.isOffline) {
      markRead.start();
    }
    router.navigate(getRecordRoute(notification));
  }

  return (
    <ListRow
      icon={NOTIFICATION_ICONS[notification.kind]}
      tone={isUnread ? 'info' : undefined}
      title={notification.title[language]}
      subtitle={notification.body[language]}
      onPress={openRecord}
      trailing={
        <View style={tw('items-center', isNarrow ? 'flex-row gap-2' : 'gap-1')}>
          <Typography variant="caption" color="textMuted">
            {formatTime(notification.createdAt)}
          </Typography>
          {isUnread && <Badge tone="info" label={t('notifications.new')} />}
        </View>
      }
    />
  );
}
