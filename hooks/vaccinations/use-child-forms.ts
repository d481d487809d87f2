import { router } from 'expo-router';
import { useForm, type Control } from 'react-hook-form';
import { useDependencies } from '@/context/dependencies';
import { showToast } from '@/stores/toast-store';
import type { Schema } from '@/types/api';
import type { Action } from '../use-action';
import { useFormAction } from '../use-form-action';
import { useLocale } from '../use-locale';
import { useCacheChild } from './use-children';

export type ChildValues = Schema<'ChildRequest'>;

interface ChildForm {
  control: Control<ChildValues>;
  saveAction: Action;
}

const FIELD_BY_ERROR_CODE = {
  child_name_required: 'name',
  birth_date_in_future: 'birthDate',
  birth_date_too_early: 'birthDate',
} as const;

export function useAddChildForm(): ChildForm {
  const { client } = useDependencies();
  const cacheChild = useCacheChild();
  const form = useForm<ChildValues>({ defaultValues: { name: '', birthDate: '' } });

  const saveAction = useFormAction(form, {
    run: (body) => cacheChild(client.POST('/children', { body })),
    onSuccess: (child) => router.replace(`/vaccinations/${child.id}`),
    fieldByErrorCode: FIELD_BY_ERROR_CODE,
  });
  return { control: form.control, saveAction };
}

export function useEditChildForm(
  { id, name, birthDate }: Schema<'Child'>,
  onSaved: () => void,
): ChildForm {
  const { client } = useDependencies();
  const { t } = useLocale();
  const cacheChild = useCacheChild();
  const form = useForm<ChildValues>({ defaultValues: { name, birthDate } });

  const saveAction = useFormAction(form, {
    run: (body) => cacheChild(client.PUT('/children/{id}', { params: { path: { id } }, body })),
    onSuccess: () => {
      showToast(t('vaccinations.planUpdated'));
      onSaved();
    },
    fieldByErrorCode: FIELD_BY_ERROR_CODE,
  });
  return { control: form.control, saveAction };
}
