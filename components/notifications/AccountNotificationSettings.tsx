import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { Toggle } from '@/components/ui/Toggle';
import { Typography } from '@/components/ui/Typography';
import { NOTIFICATION_ICONS } from '@/constants/notification-icons';
import { usePushSettings, useSetPushEnabled } from '@/hooks/notifications/use-push-settings';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';

function SettingRow({ kind, isPushEnabled }: Schema<'NotificationSetting'>): ReactElement {
  const { t } = useLocale();
  const action = useSetPushEnabled(kind);
  const label = t(`notifications.kinds.${kind}`);
  return (
    <ListRow
      icon={NOTIFICATION_ICONS[kind]}
      title={label}
      control={
        <Toggle
          label={label}
          isOn={isPushEnabled}
          isDisabled={action.isOffline || action.isPending}
          onChange={action.start}
        />
      }
    />
  );
}

export function AccountNotificationSettings(): ReactElement {
  const { t } = useLocale();
  const settingsQuery = usePushSettings();
  return (
    <QueryView query={settingsQuery}>
      {({ items: settings }) => (
        <>
          <Typography variant="caption" color="textMuted">
            {t('notifications.settings.hint')}
          </Typography>
          <RowGroup>
            {settings.map((setting) => (
              <SettingRow key={setting.kind} {...setting} />
            ))}
            <ListRow
              icon={NOTIFICATION_ICONS.security}
              title={t('notifications.kinds.security')}
              trailing={<Badge tone="neutral" label={t('notifications.settings.alwaysOn')} />}
            />
          </RowGroup>
        </>
      )}
    </QueryView>
  );
}
