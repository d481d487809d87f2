import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { usePushPermission } from '@/hooks/push/use-push-permission';
import { useLocale } from '@/hooks/use-locale';

interface PushPermissionNoticeProps {
  /** For a screen that is opened often, where a refusal should not be questioned each time. */
  isHiddenAfterRefusal?: boolean;
}

export function PushPermissionNotice({
  isHiddenAfterRefusal,
}: PushPermissionNoticeProps): ReactElement | null {
  const { t } = useLocale();
  const { permission, requestPermission } = usePushPermission();

  if (!permission || permission.granted) {
    return null;
  }
  if (!permission.canAskAgain) {
    return isHiddenAfterRefusal ? null : (
      <PermissionNotice message={t('notifications.permissionDenied')} />
    );
  }
  return (
    <Notice
      icon="notifications-active"
      message={t('notifications.permissionExplanation')}
      button={{ label: t('notifications.allow'), onPress: requestPermission }}
    />
  );
}
