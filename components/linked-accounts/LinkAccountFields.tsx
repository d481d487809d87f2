import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { FormTextField } from '@/components/ui/FormTextField';
import { SelectField } from '@/components/ui/SelectField';
import { PROVIDERS } from '@/constants/agencies';
import type { LinkAccountValues } from '@/hooks/linked-accounts/use-link-account-form';
import { useLocale } from '@/hooks/use-locale';

export function LinkAccountFields({
  control,
}: {
  control: Control<LinkAccountValues>;
}): ReactElement {
  const { t } = useLocale();
  const { field: providerField } = useController({ control, name: 'provider' });
  return (
    <>
      <SelectField
        label={t('linkedAccounts.provider')}
        options={PROVIDERS.map((value) => ({ value, label: t(`agencies.${value}`) }))}
        value={providerField.value}
        onChange={providerField.onChange}
      />
      <FormTextField
        control={control}
        name="accountNumber"
        rules={{ required: t('linkedAccounts.accountNumberRequired') }}
        label={t('linkedAccounts.accountNumber')}
        hint={t(`linkedAccounts.numberHints.${providerField.value}`)}
        isLeftToRight
        keyboardType="number-pad"
        autoComplete="off"
        maxLength={40}
      />
      <FormTextField
        control={control}
        name="nickname"
        label={t('linkedAccounts.nickname')}
        hint={t('linkedAccounts.nicknameHint')}
        autoComplete="off"
        maxLength={40}
      />
    </>
  );
}
