import { ApiError } from '../../errors/api-error.js';
import type { AmountOptions } from './schemas.js';

interface AmountRange {
  minimumFils: number;
  maximumFils: number;
}

interface Debt {
  amountDueFils: number;
  allowsPartial: boolean;
  minPartialFils: number | null;
}

function validateAmountRange(amountFils: number, { minimumFils, maximumFils }: AmountRange): void {
  if (amountFils < minimumFils) {
    const detail = `amountFils ${amountFils} is below minimumFils ${minimumFils}`;
    throw new ApiError('amount_below_minimum', detail, { params: { minimumFils } });
  }
  if (amountFils > maximumFils) {
    const detail = `amountFils ${amountFils} is above maximumFils ${maximumFils}`;
    throw new ApiError('amount_above_maximum', detail, { params: { maximumFils } });
  }
}

export function validateFixedAmount(amountFils: number, priceFils: number): void {
  if (amountFils !== priceFils) {
    throw new ApiError('amount_changed', `amountFils ${amountFils} is not priceFils ${priceFils}`);
  }
}

export function validateDebtAmount(
  amountFils: number,
  { amountDueFils, allowsPartial, minPartialFils }: Debt,
): void {
  if (amountDueFils === 0) {
    throw new ApiError('item_already_paid', 'amountDueFils is 0');
  }
  if (!allowsPartial && amountFils < amountDueFils) {
    const detail = `amountFils ${amountFils} is below amountDueFils ${amountDueFils}`;
    throw new ApiError('partial_not_allowed', detail, { params: { amountDueFils } });
  }
  validateAmountRange(amountFils, {
    // A balance below minPartialFils stays payable in full, or the debt could never be closed.
    minimumFils: Math.min(minPartialFils ?? 1, amountDueFils),
    maximumFils: amountDueFils,
  });
}

export function validateChosenAmount(amountFils: number, options: AmountOptions): void {
  validateAmountRange(amountFils, options);
  const { stepFils } = options;
  if (amountFils % stepFils !== 0) {
    const detail = `amountFils ${amountFils} is not a multiple of stepFils ${stepFils}`;
    throw new ApiError('amount_step_invalid', detail, { params: { stepFils } });
  }
}
