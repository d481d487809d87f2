import type { ReactElement } from 'react';
import { useExternalApps } from '@/hooks/use-external-apps';
import { useLocale } from '@/hooks/use-locale';
import { Notice } from './Notice';

/** Explains a refused permission, with a route to the phone's Settings. */
export function PermissionNotice({ message }: { message: string }): ReactElement {
  const { t } = useLocale();
  const { openSettings } = useExternalApps();
  const button = { label: t('common.openSettings'), onPress: openSettings };
  return <Notice tone="warning" message={message} button={button} />;
}
