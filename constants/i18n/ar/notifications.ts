import type { ArabicDictionary } from '../arabic-dictionary';
import type { notifications as english } from '../en/notifications';

export const notifications: ArabicDictionary<typeof english> = {
  channelName: 'التنبيهات والمستجدات',
  new: 'جديد',
  unreadCount: 'غير المقروءة: {{unreadCount, number}}',
  markAllRead: 'تحديد الكل كمقروء',
  emptyTitle: 'لا توجد إشعارات بعد',
  emptyMessage: 'ستظهر هنا الفواتير والمخالفات الجديدة والإيصالات ومستجدات طلباتك.',
  chooseAlerts: 'اختيار التنبيهات',
  permissionExplanation: 'اسمح بالإشعارات لتصلك التنبيهات عندما يكون ليوان مغلقًا.',
  permissionDenied: 'الإشعارات متوقفة، فلن تظهر التنبيهات إلا أثناء استخدام ليوان.',
  allow: 'السماح',
  kinds: {
    deadline: 'مواعيد الاستحقاق والانتهاء',
    bill: 'الفواتير الجديدة',
    fine: 'المخالفات الجديدة',
    payment: 'نتائج الدفع',
    visa_application: 'طلبات التأشيرات',
    ticket: 'الملاحظات والشكاوى',
    maintenance: 'طلبات الصيانة',
    trade_name: 'الأسماء التجارية',
    security: 'أمان الحساب',
  },
  settings: {
    title: 'إعدادات الإشعارات',
    phoneSection: 'على هذا الهاتف',
    accountSection: 'لحسابك',
    hint: 'ما توقفه هنا يظل يصل إلى «الإشعارات» دون تنبيه. لا تظهر المبالغ على شاشة القفل أبدًا.',
    alwaysOn: 'مفعّل دائمًا',
    flightsHint: 'تابع رحلة لتصلك مستجداتها',
    prayersHint: 'اختر تذكيرًا لكل صلاة',
    guestMessage: 'سجّل الدخول لتصلك تنبيهات فواتيرك ومخالفاتك وطلباتك.',
  },
};
