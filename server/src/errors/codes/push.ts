export const PUSH_ERROR_CODES = {} as const;
