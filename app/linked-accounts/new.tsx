import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LinkAccountFields } from '@/components/linked-accounts/LinkAccountFields';
import { ActionButton } from '@/components/ui/ActionButton';
import { Screen } from '@/components/ui/Screen';
import { PROVIDERS } from '@/constants/agencies';
import { useLinkAccountForm } from '@/hooks/linked-accounts/use-link-account-form';
import { useLocale } from '@/hooks/use-locale';

export default function LinkAccountScreen(): ReactElement {
  const { t } = useLocale();
  const params = useLocalSearchParams();
  const provider = PROVIDERS.find((candidate) => candidate === params.provider);
  const { control, linkAction } = useLinkAccountForm(provider ?? 'electricity_water');

  return (
    <Screen
      title={t('linkedAccounts.link')}
      footer={<ActionButton label={t('linkedAccounts.submit')} action={linkAction} />}
    >
      <LinkAccountFields control={control} />
    </Screen>
  );
}
