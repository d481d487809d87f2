import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { EmergencyDialGrid } from '@/components/emergency/EmergencyDialGrid';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StateMessage } from '@/components/ui/StateMessage';
import { useLocale } from '@/hooks/use-locale';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useLocale();
  return (
    <Screen footer={<Button label={t('common.retry')} onPress={retry} />}>
      <StateMessage
        icon="error-outline"
        tone="danger"
        title={t('states.crashTitle')}
        message={t('states.crashMessage')}
      />
      <SectionTitle title={t('emergency.title')} />
      <EmergencyDialGrid />
    </Screen>
  );
}
