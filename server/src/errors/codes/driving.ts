export const DRIVING_ERROR_CODES = {} as const;
