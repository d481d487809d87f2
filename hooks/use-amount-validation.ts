import { parseAmount } from '@/utils/parse-number';
import { useLocale } from './use-locale';

interface AmountRange {
  minimumFils?: number;
  maximumFils?: number;
}

/** Returns a function that gives the message for an invalid typed amount, or undefined. */
export function useAmountValidation(): (text: string, range?: AmountRange) => string | undefined {
  const { t } = useLocale();

  return (text, range) => {
    const { value: amountFils, error } = parseAmount(text);
    const minimumFils = range?.minimumFils ?? 1;
    const maximumFils = range?.maximumFils ?? Infinity;
    if (error) {
      return t(`numbers.${error}`);
    }
    if (amountFils < minimumFils) {
      return t('errors.amount_below_minimum', { minimumFils });
    }
    return amountFils > maximumFils ? t('errors.amount_above_maximum', { maximumFils }) : undefined;
  };
}
