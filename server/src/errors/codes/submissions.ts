export const SUBMISSIONS_ERROR_CODES = {} as const;
