import type { ErrorCode } from '@/types/api';

export const errors = {
  network_error: "We couldn't reach Liwan. Check your connection and try again.",
  timeout: 'This is taking too long. Try again.',
  validation_failed: 'Some details are not valid. Check them and try again.',
  unauthorized: 'Your session has ended. Sign in again.',
  forbidden:
    'This service is not available for your account. Check in Profile that your ID is verified.',
  not_found:
    "We couldn't find this record. It may have been removed. Go back and refresh the list.",
  payload_too_large: 'This is too large to send. Shorten the text or attach a smaller photo.',
  unsupported_media_type: 'This type of file is not accepted. Choose another.',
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
  account_not_found: 'The provider does not recognise this number. Check it on your bill or card.',
  account_already_linked: 'You have already linked this account. Enter another number.',

  card_number_invalid: 'Check the card number: a digit is wrong or missing',
  amount_below_minimum: 'The minimum payment is {{minimumFils, amount}}',
  amount_above_maximum: 'The most you can pay is {{maximumFils, amount}}',
  partial_not_allowed:
    'The amount due is now {{amountDueFils, amount}}, to be paid in full. You were not charged. Go back and select it again.',
  amount_changed: 'The amount has changed. You were not charged. Go back to see the new amount.',
  item_already_paid:
    'An item here is already paid. You were not charged. Go back to see what is still due.',
  payment_id_conflict: 'An earlier payment of yours reached us first. This one was not charged.',
  payment_in_progress:
    'Another payment for this is still being confirmed. You were not charged again. Wait for its result.',
  quote_expired: 'This price is no longer valid. You were not charged. Go back for a new one.',

  contact_unchanged: 'Your account already has this one. Enter a different one.',
  contact_in_use:
    'This belongs to another Liwan account. Use a different one, or sign in to that account and change it there first.',

  amount_step_invalid: 'Enter a multiple of {{stepFils, amount}}',
  balance_cap_reached: 'This balance is too close to its limit. Top up once you have used some.',

  driving_licence_invalid: 'A driving licence number has digits only',
  traffic_file_invalid: 'A traffic file number has digits only',
  plate_not_found: 'No vehicle has this plate. Check the emirate, code and number.',
  vehicle_not_found:
    'This plate and traffic file number do not match. Check both on your registration card.',
  vehicle_already_added: 'You have already added this vehicle. Enter another plate.',
  vehicle_not_renewable: "This registration can't be renewed now. Open the vehicle to see why.",
  zone_invalid: 'A zone code is 3 digits, then 1 or 2 letters',
  zone_not_found: 'There is no such zone. Check the code on the parking sign.',
  parking_duration_invalid: 'This zone no longer offers that duration. Choose another.',
  parking_free: 'Parking is free at this time, so there is nothing to pay.',
  trade_activity_not_found: 'This activity is no longer offered. Choose another.',
  arabic_name_invalid: 'Write this name in Arabic letters, without symbols',
  english_name_invalid: 'Write this name in English letters, without symbols',

  national_id_invalid: 'Enter all 15 digits of your Emirates ID, starting with 784',
  national_id_not_found:
    'The identity agency does not recognise this number. Check it on your card.',
  visa_number_invalid: 'Enter the whole file number: 3 digits, the year, then 7 digits',
  trade_licence_number_invalid: 'Enter the digits of the licence number, usually 6 or 7',
  licence_not_renewable:
    "This licence can't be renewed now. You were not charged. Go back to see why.",

  child_name_required: "Enter your child's name",
  birth_date_in_future: 'Choose a birth date that is today or earlier',
  birth_date_too_early:
    'The plan is for children up to age {{maxAgeYears, number}}. Check the year.',
  given_date_in_future: 'Choose today or an earlier date',
  given_date_before_birth: 'Choose the birth date, {{birthDate, date}}, or a later date',

  building_code_invalid: 'A building code has 10 digits, in two groups of five',
  building_code_not_found: 'No building has this code. Check it on the plate at the entrance.',
  journey_endpoints_identical: 'The start and the destination are the same. Change one of them.',
  journey_outside_city: 'Journeys start and end in the city. Choose a station, area or address.',

  flight_not_found: 'This flight is no longer on the board. Search for another.',

  tracking_number_invalid: 'A tracking number has 2 letters, 9 digits, then 2 letters',
  check_digit_incorrect: 'Check the tracking number: one of its digits is wrong',
  case_number_invalid: 'Enter the number and the year, such as 123/2024',
  photo_invalid: "We couldn't read the photo. Remove it or attach another.",
  photo_too_large: 'The photo is too large. Remove it or attach a smaller one.',
  photo_limit_reached: "Your account can't hold more photos. Remove this one to submit.",
  submission_id_conflict:
    'Your earlier version already arrived as {{number, ltr}}, without these changes. Submit again to send this one as well.',
} satisfies Record<ErrorCode, string>;
