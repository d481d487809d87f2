export const placesErrors = {
  building_code_invalid: 'يتكوّن رمز المبنى من 10 أرقام في مجموعتين من خمسة أرقام',
  building_code_not_found: 'لا يوجد مبنى بهذا الرمز. تحقق منه على اللوحة عند المدخل.',
  journey_endpoints_identical: 'نقطة الانطلاق هي الوجهة نفسها. غيّر إحداهما.',
  journey_outside_city: 'تبدأ الرحلات وتنتهي داخل المدينة. اختر محطة أو منطقة أو عنوانًا.',
};
