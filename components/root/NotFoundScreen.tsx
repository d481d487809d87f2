import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useLocale } from '@/hooks/use-locale';

export function NotFoundScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <Screen title={t('common.appName')}>
      <StateMessage
        icon="explore-off"
        title={t('states.notFoundTitle')}
        message={t('states.notFoundMessage')}
        button={{ label: t('states.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
