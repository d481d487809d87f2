export const familyErrors = {
  child_name_required: "Enter your child's name",
  birth_date_in_future: 'Choose a birth date that is today or earlier',
  birth_date_too_early:
    'The plan is for children up to age {{maxAgeYears, number}}. Check the year.',
  given_date_in_future: 'Choose today or an earlier date',
  given_date_before_birth: 'Choose the birth date, {{birthDate, date}}, or a later date',
};
