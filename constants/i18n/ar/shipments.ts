import type { ArabicDictionary } from '../arabic-dictionary';
import type { shipments as english } from '../en/shipments';

export const shipments: ArabicDictionary<typeof english> = {
  title: 'تتبّع شحنة',
  trackingNumber: 'رقم التتبّع',
  formatHint: 'حرفان لاتينيان، ثم 9 أرقام، ثم حرفان',
  introTitle: 'أين وصلت شحنتك؟',
  introMessage: 'تجد رقم التتبّع في إيصال البريد أو في رسالة المرسل.',
  recent: 'الأرقام الأخيرة',
  route: 'من {{origin}} إلى {{destination}}',
  statuses: {
    in_transit: 'في الطريق',
    held_at_customs: 'لدى الجمارك',
    out_for_delivery: 'خرجت للتوصيل',
    delivered: 'تم التسليم',
  },
  ratesTitle: 'أسعار الشحن',
  origin: 'من',
  originRequired: 'اختر مكان الإرسال',
  destination: 'إلى',
  destinationRequired: 'اختر وجهة الطرد',
  weight: 'الوزن بالكيلوجرام',
  weightLimit: 'أقصى وزن للطرد {{kilograms, number}} كجم',
  showPrices: 'عرض الأسعار',
  prices: 'الأسعار',
  noRates: 'لا تتوفر خدمة لهذا الطرد. جرّب وجهة أخرى أو وزنًا أقل.',
  deliveryDays_zero: 'في اليوم نفسه',
  deliveryDays_one: 'خلال يوم عمل واحد',
  deliveryDays_two: 'خلال يومَي عمل',
  deliveryDays_few: 'خلال {{count}} أيام عمل',
  deliveryDays_many: 'خلال {{count}} يوم عمل',
  deliveryDays_other: 'خلال {{count}} يوم عمل',
};
