import { recordsErrors } from './groups/records-errors';
import { submissionsErrors } from './groups/submissions-errors';
import { familyErrors } from './groups/family-errors';
import { placesErrors } from './groups/places-errors';
import { pushErrors } from './groups/push-errors';
import { accountErrors } from './groups/account-errors';
import { drivingErrors } from './groups/driving-errors';
import { payablesErrors } from './groups/payables-errors';
import type { ArabicDictionary } from '../arabic-dictionary';
import type { errors as english } from '../en/errors';

export const errors: ArabicDictionary<typeof english> = {
  network_error: 'تعذّر الوصول إلى ليوان. تحقق من اتصالك وحاول مجددًا.',
  timeout: 'استغرق الطلب وقتًا طويلًا. حاول مجددًا.',
  validation_failed: 'بعض البيانات غير صحيحة. راجعها وحاول مجددًا.',
  unauthorized: 'انتهت جلستك. سجّل الدخول مجددًا.',
  forbidden: 'هذه الخدمة غير متاحة لحسابك.',
  not_found: 'لم نعثر على هذا السجل، وربما حُذف.',
  payload_too_large: 'الحجم أكبر من المسموح بإرساله.',
  unsupported_media_type: 'نوع الملف غير مقبول.',
  limit_reached: 'بلغت الحد الأقصى وهو {{limit, number}}. احذف عنصرًا لتضيف غيره.',
  rate_limited: 'محاولات كثيرة. حاول مجددًا بعد {{retryAfterSeconds, waitTime}}.',
  internal_error: 'حدث خطأ لدينا. حاول مجددًا.',
  agency_unavailable: 'الخدمة غير متاحة مؤقتًا. حاول بعد قليل.',
  service_unavailable: 'خدمات ليوان مشغولة الآن. حاول بعد قليل.',
  identifier_invalid: 'أدخل بريدًا إلكترونيًا أو رقم هاتف متحرك',
  email_invalid: 'أدخل بريدًا إلكترونيًا كاملًا، مثل \u2066name@example.com\u2069',
  mobile_invalid: 'أدخل رقم هاتف متحرك مثل \u2066050 123 4567\u2069، أو ابدأ برمز دولتك',
  plate_invalid: 'أدخل رمز اللوحة ورقمها، مثل \u2066K 48213\u2069',
  code_incorrect: 'الرمز غير صحيح. تحقق منه وحاول مجددًا.',
  code_expired: 'انتهت صلاحية الرمز. اطلب رمزًا جديدًا.',
  code_locked: 'أدخلت رموزًا خاطئة عدة مرات. حاول مجددًا بعد {{retryAfterSeconds, waitTime}}.',
  code_delivery_failed: 'تعذّر إرسال الرمز. حاول بعد قليل.',
  account_number_invalid: 'يتكوّن رقم الحساب من أرقام فقط',
  account_not_found: 'هذا الرقم غير مسجّل لدى مزوّد الخدمة. تحقق منه في فاتورتك أو بطاقتك.',
  account_already_linked: 'سبق أن ربطت هذا الحساب',
  card_number_invalid: 'تحقق من رقم البطاقة، ففيه رقم خاطئ أو ناقص',
  amount_below_minimum: 'الحد الأدنى للدفع {{minimumFils, amount}}',
  amount_above_maximum: 'الحد الأقصى للدفع {{maximumFils, amount}}',
  partial_not_allowed:
    'أصبح المبلغ المستحق {{amountDueFils, amount}} ويجب دفعه كاملًا. لم يُخصم أي مبلغ.',
  amount_changed: 'تغيّر المبلغ ولم يُخصم منك شيء. ارجع للاطلاع على المبلغ الجديد.',
  item_already_paid: 'أحد هذه البنود مدفوع مسبقًا. لم يُخصم أي مبلغ.',
  payment_id_conflict: 'وصلتنا أولًا دفعة سابقة لك، ولم يُخصم مبلغ هذه الدفعة.',
  payment_in_progress: 'هناك دفعة أخرى لهذا البند قيد التأكيد. لم يُخصم المبلغ مرة ثانية.',
  quote_expired: 'انتهت صلاحية هذا السعر ولم يُخصم أي مبلغ. ارجع للحصول على سعر جديد.',
  ...payablesErrors,
  ...drivingErrors,
  ...accountErrors,
  ...pushErrors,
  ...placesErrors,
  ...familyErrors,
  ...submissionsErrors,
  ...recordsErrors,
};
