import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useExternalApps } from '@/hooks/use-external-apps';
import { useLocale } from '@/hooks/use-locale';
import { BlockingScreen } from './BlockingScreen';
import { ToastHost } from './ToastHost';

export function UpdateScreen(): ReactElement {
  const { t } = useLocale();
  const { openAppStore } = useExternalApps();
  return (
    <>
      <BlockingScreen
        icon="system-update"
        title={t('appUpdate.title')}
        message={t('appUpdate.message')}
        footer={<Button label={t('appUpdate.openStore')} onPress={openAppStore} />}
      />
      <ToastHost />
    </>
  );
}
