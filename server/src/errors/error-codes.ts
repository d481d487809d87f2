/** Every error code of the API with its HTTP status. The app must translate each one. */
export const STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  payload_too_large: 413,
  unsupported_media_type: 415,
  limit_reached: 422,
  rate_limited: 429,
  internal_error: 500,
  agency_unavailable: 503,
  service_unavailable: 503,

  identifier_invalid: 422,
  email_invalid: 422,
  mobile_invalid: 422,
  plate_invalid: 422,
  code_incorrect: 422,
  code_expired: 422,
  code_locked: 429,
  code_delivery_failed: 503,

  account_number_invalid: 422,
  account_not_found: 422,
  account_already_linked: 409,

  card_number_invalid: 422,
  amount_below_minimum: 422,
  amount_above_maximum: 422,
  partial_not_allowed: 422,
  amount_changed: 409,
  item_already_paid: 409,
  payment_id_conflict: 409,
  payment_in_progress: 409,
  quote_expired: 409,

  contact_unchanged: 422,
  contact_in_use: 409,

  amount_step_invalid: 422,
  balance_cap_reached: 422,

  driving_licence_invalid: 422,
  traffic_file_invalid: 422,
  plate_not_found: 422,
  vehicle_not_found: 422,
  vehicle_already_added: 409,
  vehicle_not_renewable: 409,

  zone_invalid: 422,
  zone_not_found: 422,
  parking_duration_invalid: 422,
  parking_free: 422,

  trade_activity_not_found: 422,
  arabic_name_invalid: 422,
  english_name_invalid: 422,

  national_id_invalid: 422,
  national_id_not_found: 422,
  visa_number_invalid: 422,
  trade_licence_number_invalid: 422,
  licence_not_renewable: 409,

  child_name_required: 422,
  birth_date_in_future: 422,
  birth_date_too_early: 422,
  given_date_in_future: 422,
  given_date_before_birth: 422,

  building_code_invalid: 422,
  building_code_not_found: 422,
  journey_endpoints_identical: 422,
  journey_outside_city: 422,

  flight_not_found: 422,

  tracking_number_invalid: 422,
  check_digit_incorrect: 422,
  case_number_invalid: 422,

  photo_invalid: 422,
  photo_too_large: 413,
  photo_limit_reached: 422,
  submission_id_conflict: 409,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;
