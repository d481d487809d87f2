import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ActionButton } from '@/components/ui/ActionButton';
import { FormTextField } from '@/components/ui/FormTextField';
import { IntroductionCard } from '@/components/ui/IntroductionCard';
import { Screen } from '@/components/ui/Screen';
import { useDependencies } from '@/context/dependencies';
import { useUser } from '@/hooks/home/use-home';
import { useFormAction } from '@/hooks/use-form-action';
import { useLocale } from '@/hooks/use-locale';
import { goBack } from '@/services/navigation';
import { showToast } from '@/stores/toast-store';

export function NameForm(): ReactElement {
  const { t } = useLocale();
  const { client } = useDependencies();
  const user = useUser();
  const form = useForm({
    values: { fullName: user?.fullName ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const saveAction = useFormAction(form, {
    run: (body) => client.PATCH('/me', { body }),
    onSuccess: () => {
      showToast(t('account.name.saved'));
      goBack();
    },
  });

  return (
    <Screen
      title={t('account.name.title')}
      footer={<ActionButton label={t('common.save')} action={saveAction} />}
    >
      <IntroductionCard icon="person" message={t('account.name.introduction')} />
      <FormTextField
        control={form.control}
        name="fullName"
        label={t('account.name.label')}
        autoCapitalize="words"
        autoComplete="name"
        textContentType="name"
        maxLength={100}
        returnKeyType="done"
        onSubmitEditing={() => saveAction.start()}
      />
    </Screen>
  );
}
