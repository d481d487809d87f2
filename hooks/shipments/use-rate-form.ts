import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { shallow } from 'zustand/shallow';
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
  /** Null unless the fields still hold the values that were priced. */
  rates: Schema<'ShippingRate'>[] | null;
}

export function useRateForm(): RateForm {
  const { client } = useDependencies();
  const form = useForm<RateValues>({ defaultValues: { origin: '', destination: '', weight: '' } });
  const { control } = form;
  const currentValues = useWatch({ control });
  const [result, setResult] = useState<{ values: RateValues; rates: Schema<'ShippingRate'>[] }>();

  const rateAction = useFormAction(form, {
    run: ({ origin, destination, weight }) => {
      const query = { origin, destination, weightGrams: parseWeight(weight).value ?? 0 };
      return getResponseBody(client.GET('/shipping-rates', { params: { query } }));
    },
    onSuccess: ({ items }, values) => {
      Keyboard.dismiss();
      setResult({ values, rates: items });
    },
  });

  const rates = result && shallow<object>(result.values, currentValues) ? result.rates : null;
  return { control, rateAction, rates };
}
