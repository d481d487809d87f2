import { useDependencies } from '@/context/dependencies';
import { getResponseBody } from '@/services/api-client';
import { shareDataExport } from '@/services/data-export';
import { showToast } from '@/stores/toast-store';
import { useAction, type Action } from '../use-action';
import { useLocale } from '../use-locale';

export function useDataExport(): Action {
  const { client } = useDependencies();
  const { t } = useLocale();

  return useAction({
    run: () => getResponseBody(client.GET('/me/export')),
    // Sharing is not part of `run`, because on iOS its promise does not always settle.
    onSuccess: (dataExport) => {
      shareDataExport(dataExport, t('dataExport.title')).catch(() =>
        showToast(t('dataExport.shareUnavailable'), 'danger'),
      );
    },
  });
}
