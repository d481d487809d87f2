import { useForm, type UseFormReturn } from 'react-hook-form';
import { useDependencies } from '@/context/dependencies';
import { goBack } from '@/services/navigation';
import { showToast } from '@/stores/toast-store';
import type { Schema } from '@/types/api';
import { EMPTY_PLATE } from '@/utils/plates';
import type { Action } from '../use-action';
import { useFormAction } from '../use-form-action';
import { useLocale } from '../use-locale';

type VehicleValues = Required<Schema<'VehicleRequest'>>;

interface AddVehicleForm {
  form: UseFormReturn<VehicleValues>;
  addAction: Action;
}

export function useAddVehicleForm(): AddVehicleForm {
  const { client } = useDependencies();
  const { t } = useLocale();
  const form = useForm<VehicleValues>({ defaultValues: { ...EMPTY_PLATE, trafficFileNumber: '' } });

  const addAction = useFormAction(form, {
    run: (body) => client.POST('/vehicles', { body }),
    onSuccess: () => {
      showToast(t('vehicles.added'));
      goBack();
    },
    fieldByErrorCode: {
      plate_invalid: 'plate',
      vehicle_already_added: 'plate',
      traffic_file_invalid: 'trafficFileNumber',
      vehicle_not_found: 'trafficFileNumber',
    },
  });

  return { form, addAction };
}
