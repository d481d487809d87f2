export const payablesErrors = {
  amount_step_invalid: 'Enter a multiple of {{stepFils, amount}}',
  balance_cap_reached: 'This balance is too close to its limit. Top up once you have used some.',
};
