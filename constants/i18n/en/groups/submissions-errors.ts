export const submissionsErrors = {
  tracking_number_invalid: 'A tracking number has 2 letters, 9 digits, then 2 letters',
  check_digit_incorrect:
    "A digit is mistyped: the last one, the check digit, doesn't match the others",
  case_number_invalid: 'Enter the number and the year, such as 123/2024',
  photo_invalid: "We couldn't read the photo. Remove it or attach another.",
  photo_too_large: 'The photo is too large. Remove it or attach a smaller one.',
  photo_limit_reached: "Your account can't hold more photos. Remove this one to submit.",
  submission_id_conflict:
    'Your earlier version already arrived as {{number, ltr}}, without these changes. Submit again to send this one as well.',
};
