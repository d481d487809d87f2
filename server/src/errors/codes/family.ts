export const FAMILY_ERROR_CODES = {} as const;
