import { getErrorMessage } from '@/services/api-error';
import { showToast } from '@/stores/toast-store';
import { useLocale } from './use-locale';

/** Returns the `onError` of an action whose control has no room for a message. */
export function useErrorToast(): (error: unknown) => void {
  const { t } = useLocale();
  return (error) => showToast(getErrorMessage(error, t), 'danger');
}
