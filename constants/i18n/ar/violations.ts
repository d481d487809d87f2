import type { ArabicDictionary } from '../arabic-dictionary';
import type { violations as english } from '../en/violations';

export const violations: ArabicDictionary<typeof english> = {
  title: 'بلاغات المخالفات',
  listTitle: 'بلاغاتي',
  detailTitle: 'بلاغ مخالفة',
  create: 'الإبلاغ عن مخالفة',
  emptyTitle: 'لا توجد بلاغات بعد',
  emptyMessage: 'أبلغ الشرطة عن مخالفة غير طارئة، وتابع بلاغك من هنا.',
  emergency: 'هل هناك شخص في خطر؟',
  callPolice: 'الاتصال بالرقم {{phoneNumber, ltr}}',
  category: 'ماذا رأيت؟',
  categories: {
    dangerous_driving: 'قيادة خطرة',
    illegal_parking: 'وقوف مخالف',
    noise: 'إزعاج',
    vandalism: 'تخريب',
    begging: 'تسوّل',
    other: 'أخرى',
  },
  location: 'أين وقعت المخالفة؟',
  locationReason: 'شارك موقعك لوضع العلامة في مكانك.',
  locationRequired: 'ابحث عن عنوان أو اضغط على الخريطة',
  pin: 'علامة مكان المخالفة',
  placePin: 'اضغط على الخريطة لوضع العلامة',
  movePin: 'اضغط على الخريطة لنقل العلامة',
  atPosition: 'العلامة في موقعك الحالي. اضغط على الخريطة لنقلها.',
  searchAddress: 'ابحث عن عنوان',
  text: 'الوصف',
  textPlaceholder: 'ماذا حدث ومتى؟ اذكر رقم اللوحة إن رأيته.',
  number: 'الرقم المرجعي',
  statusHint: 'اذكر هذا الرقم عند التواصل مع الشرطة بشأن بلاغك.',
};
