import type { ArabicDictionary } from '../arabic-dictionary';
import type { maintenance as english } from '../en/maintenance';

export const maintenance: ArabicDictionary<typeof english> = {
  title: 'طلبات الصيانة',
  listTitle: 'طلباتي',
  detailTitle: 'طلب الصيانة',
  create: 'طلب صيانة',
  emptyTitle: 'لا توجد طلبات بعد',
  emptyMessage: 'اطلب من هيئة الإسكان إصلاح عطل في مسكنك، وتابع طلبك من هنا.',
  category: 'ما الذي يحتاج إلى إصلاح؟',
  categories: {
    air_conditioning: 'التكييف',
    plumbing: 'السباكة',
    electrical: 'الكهرباء',
    structural: 'الجدران والسقف',
    doors_windows: 'الأبواب والنوافذ',
    other: 'أخرى',
  },
  text: 'الوصف',
  textPlaceholder: 'ما العطل، وفي أي غرفة، ومنذ متى؟',
  number: 'رقم الطلب',
  statusHint: 'سنرسل إليك إشعارًا عندما تحدّث هيئة الإسكان هذا الطلب.',
};
