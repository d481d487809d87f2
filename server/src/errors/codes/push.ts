export const PUSH_ERROR_CODES = { flight_not_found: 422 } as const;
