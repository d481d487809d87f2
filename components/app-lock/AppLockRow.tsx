import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListRow } from '@/components/ui/ListRow';
import { Toggle } from '@/components/ui/Toggle';
import { useLocale } from '@/hooks/use-locale';
import { authenticateDeviceOwner } from '@/services/device-authentication';
import { appLockStore } from '@/stores/app-lock-store';
import { showToast } from '@/stores/toast-store';

export function AppLockRow(): ReactElement {
  const { t } = useLocale();
  const isOn = useStore(appLockStore, (state) => state.isEnabled);

  async function changeSetting(isEnabled: boolean): Promise<void> {
    const result = await authenticateDeviceOwner(t);
    if (result === 'not_enrolled' && isEnabled) {
      showToast(t('appLock.notEnrolled'), 'warning');
    } else if (result !== 'failed') {
      appLockStore.setState({ isEnabled });
    }
  }

  return (
    <ListRow
      icon="fingerprint"
      title={t('appLock.title')}
      subtitle={t('appLock.description')}
      control={<Toggle label={t('appLock.title')} isOn={isOn} onChange={changeSetting} />}
    />
  );
}
