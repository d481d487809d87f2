export const PAYABLES_ERROR_CODES = {} as const;
