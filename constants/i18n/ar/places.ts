import type { ArabicDictionary } from '../arabic-dictionary';
import type { places as english } from '../en/places';

export const places: ArabicDictionary<typeof english> = {
  type: 'نوع المكان',
  filters: {
    pharmacy: 'صيدليات',
    mosque: 'مساجد',
    fuel_station: 'وقود',
    atm: 'صراف آلي',
    health_facility: 'صحة',
    police_station: 'شرطة',
    testing_centre: 'فحص المركبات',
  },
  titles: {
    pharmacy: 'الصيدليات',
    mosque: 'المساجد',
    fuel_station: 'محطات الوقود',
    atm: 'أجهزة الصراف الآلي',
    health_facility: 'أقرب العيادات والمستشفيات',
    police_station: 'مراكز الشرطة',
    testing_centre: 'مراكز فحص المركبات',
  },
  locationExplanation: 'شارك موقعك لعرض الأماكن الأقرب إليك أولًا. لا نحتفظ بموقعك.',
  searchByArea: 'ابحث باسم المنطقة',
  nearestFirst: 'الأقرب أولًا',
  sortedByName: 'حسب الاسم',
  open24h: 'على مدار الساعة',
  routeTo: 'الاتجاهات إلى {{name}}',
  distance: 'المسافة',
  hours: 'ساعات العمل',
  emptyTitle: 'لم نجد أي مكان',
  emptyMessage: 'اسحب إلى الأسفل للتحقق مجددًا.',
  emptyAreaMessage: 'تحقق من إملاء اسم المنطقة، أو جرّب منطقة مجاورة.',
};
