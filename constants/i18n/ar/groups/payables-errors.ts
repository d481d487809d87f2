export const payablesErrors = {
  amount_step_invalid: 'أدخل مبلغًا من مضاعفات {{stepFils, amount}}',
  balance_cap_reached: 'الرصيد قريب جدًا من حدّه الأقصى. اشحنه بعد استخدام جزء منه.',
};
