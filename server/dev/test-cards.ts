/** Any other valid card number succeeds. */
export const TEST_CARD_NUMBERS = {
  succeeds: '4242424242424242',
  declined: '4000000000000002',
  insufficientFunds: '4000000000009995',
  responseTimesOut: '4000000000000119',
};
