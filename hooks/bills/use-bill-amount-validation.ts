import type { Schema } from '@/types/api';
import { getMinimumPaymentFils } from '@/utils/bills';
import { useAmountValidation } from '../use-amount-validation';

export function useBillAmountValidation(): (
  bill: Schema<'Bill'>,
  amountText: string,
) => string | undefined {
  const validateAmount = useAmountValidation();
  return (bill, amountText) =>
    validateAmount(amountText, {
      minimumFils: getMinimumPaymentFils(bill),
      maximumFils: bill.amountDueFils,
    });
}
