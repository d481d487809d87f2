export const RECORDS_ERROR_CODES = {} as const;
