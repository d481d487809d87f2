import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { ActionButton } from '@/components/ui/ActionButton';
import { FormTextField } from '@/components/ui/FormTextField';
import { IntroductionCard } from '@/components/ui/IntroductionCard';
import { Screen } from '@/components/ui/Screen';
import { FormPlateField } from '@/components/vehicles/FormPlateField';
import { useLocale } from '@/hooks/use-locale';
import { useAddVehicleForm } from '@/hooks/vehicles/use-add-vehicle-form';

export default function AddVehicleScreen(): ReactElement {
  const { t } = useLocale();
  const { form, addAction } = useAddVehicleForm();

  return (
    <Screen
      title={t('vehicles.add')}
      footer={<ActionButton label={t('vehicles.submit')} action={addAction} />}
    >
      <IntroductionCard icon="directions-car" message={t('vehicles.addIntroduction')} />
      <FormProvider {...form}>
        <FormPlateField />
      </FormProvider>
      <FormTextField
        control={form.control}
        name="trafficFileNumber"
        rules={{ required: t('vehicles.trafficFileRequired') }}
        label={t('vehicles.trafficFile')}
        hint={t('vehicles.trafficFileHint')}
        isLeftToRight
        keyboardType="number-pad"
        autoComplete="off"
        maxLength={30}
        onSubmitEditing={() => addAction.start()}
      />
    </Screen>
  );
}
