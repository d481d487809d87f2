import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { POLICE_PHONE_NUMBER } from '@/constants/emergency-numbers';
import { useExternalApps } from '@/hooks/use-external-apps';
import { useLocale } from '@/hooks/use-locale';

export function EmergencyNotice(): ReactElement {
  const { t } = useLocale();
  const { dialNumber } = useExternalApps();
  const button = {
    label: t('violations.callPolice', { phoneNumber: POLICE_PHONE_NUMBER }),
    onPress: () => dialNumber(POLICE_PHONE_NUMBER),
  };
  return <Notice tone="danger" icon="call" message={t('violations.emergency')} button={button} />;
}
