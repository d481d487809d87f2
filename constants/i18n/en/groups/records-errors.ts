export const recordsErrors = {
  national_id_invalid: 'Enter all 15 digits of your ID, starting with 784',
  national_id_not_found: "The identity agency doesn't know this number. Check it on your card.",
  visa_number_invalid: 'Enter the whole file number: 3 digits, the year, then 7 digits',
  trade_licence_number_invalid: 'Enter the digits of the licence number, usually 6 or 7',
  licence_not_renewable: "This licence can't be renewed now. You were not charged.",
};
