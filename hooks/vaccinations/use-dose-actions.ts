import { useForm, type Control } from 'react-hook-form';
import { useDependencies } from '@/context/dependencies';
import { showToast } from '@/stores/toast-store';
import type { Schema } from '@/types/api';
import { useAction, type Action } from '../use-action';
import { useFormAction } from '../use-form-action';
import { useLocale } from '../use-locale';
import { useToday } from '../use-now';
import { useCacheChild } from './use-children';

type Dose = Schema<'Dose'>;

interface GivenDoseForm {
  control: Control<{ givenDate: string }>;
  markAction: Action;
}

function useUpdateDose(dose: Dose): (body: Schema<'DoseUpdate'>) => Promise<unknown> {
  const { client } = useDependencies();
  const cacheChild = useCacheChild();
  const params = { path: { id: dose.childId, doseId: dose.id } };
  return (body) => cacheChild(client.PATCH('/children/{id}/doses/{doseId}', { params, body }));
}

export function useGivenDoseForm(dose: Dose, onMarked: () => void): GivenDoseForm {
  const { t } = useLocale();
  const today = useToday();
  const updateDose = useUpdateDose(dose);
  const form = useForm({ defaultValues: { givenDate: today } });

  const markAction = useFormAction(form, {
    run: updateDose,
    onSuccess: () => {
      showToast(t('vaccinations.markedGiven'));
      onMarked();
    },
    fieldByErrorCode: { given_date_in_future: 'givenDate', given_date_before_birth: 'givenDate' },
  });
  return { control: form.control, markAction };
}

export function useUndoGivenDose(dose: Dose): Action {
  const updateDose = useUpdateDose(dose);
  return useAction({ run: () => updateDose({ givenDate: null }) });
}

export function useMarkPastDoses(childId: string, onMarked: () => void): Action {
  const { client } = useDependencies();
  const { t } = useLocale();
  const cacheChild = useCacheChild();
  const params = { path: { id: childId } };

  return useAction({
    run: () => cacheChild(client.POST('/children/{id}/past-doses', { params })),
    onSuccess: () => {
      showToast(t('vaccinations.planUpdated'));
      onMarked();
    },
  });
}
