import { router } from 'expo-router';
import { useDependencies } from '@/context/dependencies';
import { showToast } from '@/stores/toast-store';
import { useAction, type Action } from '../use-action';
import { useLocale } from '../use-locale';

export function useRemoveChild(id: string): Action {
  const { client } = useDependencies();
  const { t } = useLocale();

  return useAction({
    run: () => client.DELETE('/children/{id}', { params: { path: { id } } }),
    onSuccess: () => {
      showToast(t('vaccinations.removed'));
      router.dismissTo('/vaccinations');
    },
  });
}
