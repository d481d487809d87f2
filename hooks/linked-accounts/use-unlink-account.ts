import { useDependencies } from '@/context/dependencies';
import { showToast } from '@/stores/toast-store';
import { useAction, type Action } from '../use-action';
import { useLocale } from '../use-locale';

export function useUnlinkAccount(id: string, onUnlinked: () => void): Action {
  const { client } = useDependencies();
  const { t } = useLocale();

  return useAction({
    run: () => client.DELETE('/linked-accounts/{id}', { params: { path: { id } } }),
    onSuccess: () => {
      showToast(t('linkedAccounts.deleted'));
      onUnlinked();
    },
  });
}
