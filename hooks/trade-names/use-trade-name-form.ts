import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';
import { useDependencies } from '@/context/dependencies';
import { getResponseBody } from '@/services/api-client';
import { openQuoteCheckout } from '@/services/quote-checkout';
import type { Schema } from '@/types/api';
import type { Action } from '../use-action';
import { useFormAction } from '../use-form-action';
import { useLocale } from '../use-locale';
import { useReservationCompletion } from './use-reservation-completion';

export type TradeNameValues = Schema<'TradeNameRequest'>;

export interface AcceptedTradeName {
  values: TradeNameValues;
  feeFils: number;
  holdDayCount: number;
}

interface TradeNameForm {
  control: Control<TradeNameValues>;
  /** Null until the agency accepts the current values. */
  acceptedName: AcceptedTradeName | null;
  /** Checks the name. Once it is accepted, gets a fresh quote and opens the Payment screen. */
  submitAction: Action;
}

export function useTradeNameForm(initialActivityCode: string): TradeNameForm {
  const { client } = useDependencies();
  const { language } = useLocale();
  const form = useForm<TradeNameValues>({
    defaultValues: { activityCode: initialActivityCode, nameAr: '', nameEn: '' },
  });
  const currentValues = useWatch({ control: form.control });
  const [lastAcceptedName, setLastAcceptedName] = useState<AcceptedTradeName | null>(null);
  const acceptedName = shallow(lastAcceptedName?.values, currentValues) ? lastAcceptedName : null;
  const [checkoutQuoteId, setCheckoutQuoteId] = useState<string | null>(null);
  useReservationCompletion(checkoutQuoteId);

  function handleCheck(
    { rejections, quote, holdDayCount }: Schema<'TradeNameCheck'>,
    values: TradeNameValues,
  ): void {
    Keyboard.dismiss();
    for (const { field, reason } of rejections) {
      form.setError(field, { message: reason[language] });
    }
    if (quote && shallow(lastAcceptedName?.values, values)) {
      // Another user can reserve the name during checkout, so the form no longer calls it available.
      setLastAcceptedName(null);
      setCheckoutQuoteId(quote.id);
      openQuoteCheckout(quote);
    } else {
      setLastAcceptedName(quote && { values, feeFils: quote.amountFils, holdDayCount });
    }
  }

  const submitAction = useFormAction(form, {
    run: (body) => getResponseBody(client.POST('/trade-names/checks', { body })),
    onSuccess: handleCheck,
    fieldByErrorCode: {
      arabic_name_invalid: 'nameAr',
      english_name_invalid: 'nameEn',
      trade_activity_not_found: 'activityCode',
    },
  });

  return { control: form.control, acceptedName, submitAction };
}
