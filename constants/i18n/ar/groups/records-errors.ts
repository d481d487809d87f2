export const recordsErrors = {
  national_id_invalid: 'أدخل رقم الهوية كاملًا: 15 رقمًا أولها 784',
  national_id_not_found: 'هذا الرقم غير مسجّل لدى جهة الهوية والإقامة. تحقق منه في بطاقتك.',
};
