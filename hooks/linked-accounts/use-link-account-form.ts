import { useForm, type Control } from 'react-hook-form';
import { useDependencies } from '@/context/dependencies';
import { goBack } from '@/services/navigation';
import { showToast } from '@/stores/toast-store';
import type { Provider, Schema } from '@/types/api';
import type { Action } from '../use-action';
import { useFormAction } from '../use-form-action';
import { useLocale } from '../use-locale';

export type LinkAccountValues = Required<Schema<'LinkedAccountRequest'>>;

interface LinkAccountForm {
  control: Control<LinkAccountValues>;
  linkAction: Action;
}

export function useLinkAccountForm(initialProvider: Provider): LinkAccountForm {
  const { client } = useDependencies();
  const { t } = useLocale();
  const form = useForm<LinkAccountValues>({
    defaultValues: { provider: initialProvider, accountNumber: '', nickname: '' },
  });

  const linkAction = useFormAction(form, {
    run: (body) => client.POST('/linked-accounts', { body }),
    onSuccess: () => {
      showToast(t('linkedAccounts.linked'));
      goBack();
    },
    fieldByErrorCode: {
      account_number_invalid: 'accountNumber',
      account_not_found: 'accountNumber',
      account_already_linked: 'accountNumber',
    },
  });

  return { control: form.control, linkAction };
}
