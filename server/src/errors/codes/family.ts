export const FAMILY_ERROR_CODES = {
  child_name_required: 422,
  birth_date_in_future: 422,
  birth_date_too_early: 422,
  given_date_in_future: 422,
  given_date_before_birth: 422,
} as const;
