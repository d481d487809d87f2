export const PLACES_ERROR_CODES = {} as const;
