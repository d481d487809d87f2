export const familyErrors = {
  child_name_required: 'أدخل اسم طفلك',
  birth_date_in_future: 'اختر تاريخ ميلاد لا يتجاوز اليوم',
  birth_date_too_early: 'الخطة للأطفال حتى سن {{maxAgeYears, number}}. تحقق من السنة.',
  given_date_in_future: 'اختر تاريخ اليوم أو تاريخًا سابقًا',
  given_date_before_birth: 'اختر تاريخ الميلاد، {{birthDate, date}}، أو تاريخًا بعده',
};
