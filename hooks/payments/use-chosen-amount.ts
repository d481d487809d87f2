import { useEffect, useState } from 'react';
import { checkoutStore } from '@/stores/checkout-store';
import type { Schema } from '@/types/api';
import { parseAmount } from '@/utils/parse-number';
import { useAmountValidation } from '../use-amount-validation';
import { useLocale } from '../use-locale';

export interface ChosenAmount {
  text: string;
  setText: (text: string) => void;
  /** Null until `text` is an amount that `options` allows. */
  amountFils: number | null;
  /** Set by `showError`, since the first digits of a valid amount are often below the minimum. */
  error: string | undefined;
  showError: () => void;
}

const EMPTY_STATE = { text: '', isErrorShown: false };

/** The state of an amount that the user chooses, for a top-up or a donation. */
export function useChosenAmount(options: Schema<'AmountOptions'> | undefined): ChosenAmount {
  const { t } = useLocale();
  const validateAmount = useAmountValidation();
  const [{ text, isErrorShown }, setState] = useState(EMPTY_STATE);

  // An amount that is still chosen after its receipt would look unpaid.
  useEffect(
    () =>
      checkoutStore.subscribe(({ paymentId }) => {
        if (paymentId === null) {
          setState(EMPTY_STATE);
        }
      }),
    [],
  );

  const stepFils = options?.stepFils ?? 1;
  const amountFils = parseAmount(text).value ?? 0;
  const stepError =
    amountFils % stepFils === 0 ? undefined : t('errors.amount_step_invalid', { stepFils });
  const error = validateAmount(text, options) ?? stepError;

  return {
    text,
    setText: (newText) => setState({ text: newText, isErrorShown: false }),
    amountFils: error ? null : amountFils,
    error: isErrorShown ? error : undefined,
    showError: () => setState((state) => ({ ...state, isErrorShown: true })),
  };
}
