import { router } from 'expo-router';
import { useDependencies } from '@/context/dependencies';
import { showToast } from '@/stores/toast-store';
import { useAction, type Action } from '../use-action';
import { useLocale } from '../use-locale';

export function useRemoveVehicle(id: string): Action {
  const { client } = useDependencies();
  const { t } = useLocale();

  return useAction({
    run: () => client.DELETE('/vehicles/{id}', { params: { path: { id } } }),
    onSuccess: () => {
      showToast(t('vehicles.removed'));
      router.dismissTo('/vehicles');
    },
  });
}
