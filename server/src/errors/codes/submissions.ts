export const SUBMISSIONS_ERROR_CODES = {
  tracking_number_invalid: 422,
  check_digit_incorrect: 422,
  case_number_invalid: 422,

  photo_invalid: 422,
  photo_too_large: 413,
  photo_limit_reached: 422,
  submission_id_conflict: 409,
} as const;
