export const RECORDS_ERROR_CODES = {
  national_id_invalid: 422,
  national_id_not_found: 422,
  visa_number_invalid: 422,
  trade_licence_number_invalid: 422,
  licence_not_renewable: 409,
} as const;
