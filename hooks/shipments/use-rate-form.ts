import { useForm, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useDependencies } from '@/context/dependencies';
import { getResponseBody } from '@/services/api-client';
import type { Schema } from '@/types/api';
import { parseWeight } from '@/utils/weight';
import type { Action } from '../use-action';
import { useFormAction } from '../use-form-action';

export interface RateValues {
  origin: string;
  destination: string;
  weight: string;
}

interface RateForm {
  control: Control<RateValues>;
  rateAction: Action;
}

export function useRateForm(onPriced: (rates: Schema<'ShippingRate'>[]) => void): RateForm {
  const { client } = useDependencies();
  const form = useForm<RateValues>({ defaultValues: { origin: '', destination: '', weight: '' } });

  const rateAction = useFormAction(form, {
    run: ({ origin, destination, weight }) => {
      const query = { origin, destination, weightGrams: parseWeight(weight).value ?? 0 };
      return getResponseBody(client.GET('/shipping-rates', { params: { query } }));
    },
    onSuccess: ({ items }) => {
      Keyboard.dismiss();
      onPriced(items);
    },
  });
  return { control: form.control, rateAction };
}
