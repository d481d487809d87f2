import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useLocale } from '@/hooks/use-locale';
import { BlockingScreen } from './BlockingScreen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useLocale();
  return (
    <BlockingScreen
      icon="error-outline"
      tone="danger"
      title={t('states.crashTitle')}
      message={t('states.crashMessage')}
      footer={<Button label={t('common.retry')} onPress={retry} />}
    />
  );
}
