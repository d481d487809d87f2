export const recordsErrors = {
  national_id_invalid: 'أدخل رقم الهوية كاملًا: 15 رقمًا أولها 784',
  national_id_not_found: 'هذا الرقم غير مسجّل لدى جهة الهوية والإقامة. تحقق منه في بطاقتك.',
  visa_number_invalid: 'أدخل رقم الملف كاملًا: 3 أرقام، ثم السنة، ثم 7 أرقام',
  trade_licence_number_invalid: 'أدخل أرقام الرخصة فقط، وعددها 6 أو 7 عادةً',
  licence_not_renewable: 'لا يمكن تجديد هذه الرخصة الآن، ولم يُخصم أي مبلغ.',
};
