import { useDependencies } from '@/context/dependencies';
import { showToast } from '@/stores/toast-store';
import { useAction, type Action } from '../use-action';
import { useLocale } from '../use-locale';

export function useDeleteAccount(): Action {
  const { client, sessionService } = useDependencies();
  const { t } = useLocale();

  return useAction({
    // Ending the session unmounts the screen, which would skip an `onSuccess`.
    run: async () => {
      await client.DELETE('/me');
      await sessionService.endSession();
      showToast(t('accountDeletion.deleted'));
    },
  });
}
