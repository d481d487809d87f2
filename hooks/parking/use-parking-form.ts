import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useDependencies } from '@/context/dependencies';
import { getResponseBody } from '@/services/api-client';
import { addRecentValue } from '@/stores/recent-values-store';
import type { Schema } from '@/types/api';
import type { EmiratePlate } from '@/utils/plates';
import type { Action } from '../use-action';
import { useFormAction } from '../use-form-action';

export type ParkingValues = Pick<Schema<'ParkingSession'>, 'emirate' | 'plate' | 'zone'>;

interface ParkingForm {
  form: UseFormReturn<ParkingValues>;
  pricesAction: Action;
  extendSession: (session: ParkingValues) => void;
}

export function useParkingForm(
  initialPlate: EmiratePlate,
  onPricesLoaded: (prices: Schema<'ParkingPrices'>) => void,
): ParkingForm {
  const { client } = useDependencies();
  const form = useForm<ParkingValues>({ defaultValues: { ...initialPlate, zone: '' } });

  const pricesAction = useFormAction(form, {
    run: (query) => getResponseBody(client.GET('/parking/prices', { params: { query } })),
    onSuccess: (prices) => {
      Keyboard.dismiss();
      addRecentValue('parkingZones', prices.zone);
      onPricesLoaded(prices);
    },
    fieldByErrorCode: {
      plate_invalid: 'plate',
      plate_not_found: 'plate',
      zone_invalid: 'zone',
      zone_not_found: 'zone',
    },
  });

  // The agency sells time for a plate and zone from the end of their active session.
  function extendSession({ emirate, plate, zone }: ParkingValues): void {
    form.setValue('emirate', emirate);
    form.setValue('plate', plate);
    form.setValue('zone', zone);
    pricesAction.start();
  }

  return { form, pricesAction, extendSession };
}
