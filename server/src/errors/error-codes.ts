import { RECORDS_ERROR_CODES } from './codes/records.js';
import { SUBMISSIONS_ERROR_CODES } from './codes/submissions.js';
import { FAMILY_ERROR_CODES } from './codes/family.js';
import { PLACES_ERROR_CODES } from './codes/places.js';
import { PUSH_ERROR_CODES } from './codes/push.js';
import { ACCOUNT_ERROR_CODES } from './codes/account.js';
import { DRIVING_ERROR_CODES } from './codes/driving.js';
import { PAYABLES_ERROR_CODES } from './codes/payables.js';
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
  ...PAYABLES_ERROR_CODES,
  ...DRIVING_ERROR_CODES,
  ...ACCOUNT_ERROR_CODES,
  ...PUSH_ERROR_CODES,
  ...PLACES_ERROR_CODES,
  ...FAMILY_ERROR_CODES,
  ...SUBMISSIONS_ERROR_CODES,
  ...RECORDS_ERROR_CODES,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;
