export const recordsErrors = {
  national_id_invalid: 'Enter all 15 digits of your ID, starting with 784',
  national_id_not_found: "The identity agency doesn't know this number. Check it on your card.",
};
