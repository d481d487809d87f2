import type { ReactElement } from 'react';
import { useLocale } from '@/hooks/use-locale';
import { Notice } from './Notice';

/** Says why the button below it is disabled. */
export function OfflineNotice(): ReactElement {
  const { t } = useLocale();
  return <Notice tone="warning" icon="wifi-off" message={t('states.offlineWrite')} />;
}
