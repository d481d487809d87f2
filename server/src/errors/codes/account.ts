export const ACCOUNT_ERROR_CODES = {
  contact_unchanged: 422,
  contact_in_use: 409,
} as const;
