export const RECORDS_ERROR_CODES = {
  national_id_invalid: 422,
  national_id_not_found: 422,
} as const;
