import { recordsErrors } from './groups/records-errors';
import { submissionsErrors } from './groups/submissions-errors';
import { familyErrors } from './groups/family-errors';
import { placesErrors } from './groups/places-errors';
import { pushErrors } from './groups/push-errors';
import { accountErrors } from './groups/account-errors';
import { drivingErrors } from './groups/driving-errors';
import { payablesErrors } from './groups/payables-errors';
import type { ErrorCode } from '@/types/api';

export const errors = {
  network_error: "We couldn't reach Liwan. Check your connection and try again.",
  timeout: 'This is taking too long. Try again.',
  validation_failed: 'Some details are not valid. Check them and try again.',
  unauthorized: 'Your session has ended. Sign in again.',
  forbidden: 'This service is not available for your account.',
  not_found: "We couldn't find this record. It may have been removed.",
  payload_too_large: 'This is too large to send.',
  unsupported_media_type: 'This type of file is not accepted.',
  limit_reached: 'You have reached the limit of {{limit, number}}. Remove one to add another.',
  rate_limited: 'Too many attempts. Try again in {{retryAfterSeconds, waitTime}}.',
  internal_error: 'Something went wrong on our side. Try again.',
  agency_unavailable: 'Service temporarily unavailable. Try again shortly.',
  service_unavailable: 'Liwan is busy right now. Try again shortly.',
  identifier_invalid: 'Enter an email address or a mobile number',
  email_invalid: 'Enter a full email address, such as name@example.com',
  mobile_invalid: 'Enter a mobile number such as 050 123 4567, or start with your country code',
  plate_invalid: 'Enter the plate code and number, such as K 48213',
  code_incorrect: 'That code is not right. Check it and try again.',
  code_expired: 'That code has expired. Ask for a new one.',
  code_locked: 'Too many wrong codes. Try again in {{retryAfterSeconds, waitTime}}.',
  code_delivery_failed: "We couldn't send the code. Try again shortly.",
  account_number_invalid: 'An account number has digits only',
  account_not_found: "The provider doesn't know this number. Check it on your bill or card.",
  account_already_linked: 'You have already linked this account',
  card_number_invalid: 'Check the card number: a digit is wrong or missing',
  amount_below_minimum: 'The minimum payment is {{minimumFils, amount}}',
  amount_above_maximum: 'The most you can pay is {{maximumFils, amount}}',
  partial_not_allowed:
    'The amount due is now {{amountDueFils, amount}}, to be paid in full. You were not charged.',
  amount_changed: 'The amount has changed. You were not charged. Go back to see the new amount.',
  item_already_paid: 'An item here is already paid. You were not charged.',
  payment_id_conflict: 'An earlier payment of yours reached us first. This one was not charged.',
  payment_in_progress:
    'Another payment for this is still being confirmed. You were not charged again.',
  quote_expired: 'This price is no longer valid. You were not charged. Go back for a new one.',
  ...payablesErrors,
  ...drivingErrors,
  ...accountErrors,
  ...pushErrors,
  ...placesErrors,
  ...familyErrors,
  ...submissionsErrors,
  ...recordsErrors,
} satisfies Record<ErrorCode, string>;
