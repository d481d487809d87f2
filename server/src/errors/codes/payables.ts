export const PAYABLES_ERROR_CODES = {
  amount_step_invalid: 422,
  balance_cap_reached: 422,
} as const;
