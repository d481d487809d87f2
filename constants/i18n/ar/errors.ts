import type { ArabicDictionary } from '../arabic-dictionary';
import type { errors as english } from '../en/errors';

export const errors: ArabicDictionary<typeof english> = {
  network_error: 'تعذّر الوصول إلى ليوان. تحقق من اتصالك وحاول مجددًا.',
  timeout: 'استغرق الطلب وقتًا طويلًا. حاول مجددًا.',
  validation_failed: 'بعض البيانات غير صحيحة. راجعها وحاول مجددًا.',
  unauthorized: 'انتهت جلستك. سجّل الدخول مجددًا.',
  forbidden: 'هذه الخدمة غير متاحة لحسابك. تأكد من توثيق هويتك في «حسابي».',
  not_found: 'لم نعثر على هذا السجل، وربما حُذف. ارجع وحدّث القائمة.',
  payload_too_large: 'الحجم أكبر من المسموح بإرساله. اختصر النص أو أرفق صورة أصغر.',
  unsupported_media_type: 'نوع الملف غير مقبول. اختر ملفًا آخر.',
  limit_reached: 'بلغت الحد الأقصى وهو {{limit, number}}. أزل عنصرًا لتضيف غيره.',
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
  account_already_linked: 'سبق أن ربطت هذا الحساب. أدخل رقمًا آخر.',

  card_number_invalid: 'تحقق من رقم البطاقة، ففيه رقم خاطئ أو ناقص',
  amount_below_minimum: 'الحد الأدنى للدفع {{minimumFils, amount}}',
  amount_above_maximum: 'الحد الأقصى للدفع {{maximumFils, amount}}',
  partial_not_allowed:
    'أصبح المبلغ المستحق {{amountDueFils, amount}} ويجب دفعه كاملًا. لم يُخصم أي مبلغ. ارجع واختر البند مجددًا.',
  amount_changed: 'تغيّر المستحق ولم يُخصم أي مبلغ. ارجع للاطلاع على المبلغ الجديد.',
  item_already_paid:
    'سبق دفع أحد هذه البنود، ولم يُخصم أي مبلغ. ارجع للاطلاع على المستحقات المتبقية.',
  payment_id_conflict: 'وصلتنا أولًا دفعة سابقة لك، ولم يُخصم مبلغ هذه الدفعة.',
  payment_in_progress:
    'هناك دفعة أخرى لهذا البند قيد التأكيد. لم يُخصم المبلغ مرة ثانية. انتظر نتيجتها.',
  quote_expired: 'انتهت صلاحية هذا السعر ولم يُخصم أي مبلغ. ارجع للحصول على سعر جديد.',

  contact_unchanged: 'هذا مسجّل في حسابك بالفعل. أدخل غيره.',
  contact_in_use:
    'هذا مسجّل في حساب آخر في ليوان. استخدم غيره، أو سجّل الدخول إلى ذلك الحساب وغيّره فيه أولًا.',

  amount_step_invalid: 'أدخل مبلغًا من مضاعفات {{stepFils, amount}}',
  balance_cap_reached: 'الرصيد قريب جدًا من حدّه الأقصى. أعد تعبئته بعد استخدام جزء منه.',

  driving_licence_invalid: 'يتكوّن رقم رخصة القيادة من أرقام فقط',
  traffic_file_invalid: 'يتكوّن رقم الملف المروري من أرقام فقط',
  plate_not_found: 'لا توجد مركبة بهذه اللوحة. تحقق من الإمارة والرمز والرقم.',
  vehicle_not_found: 'اللوحة لا تطابق رقم الملف المروري. تحقق منهما في بطاقة ملكية المركبة.',
  vehicle_already_added: 'سبق أن أضفت هذه المركبة. أدخل لوحة أخرى.',
  vehicle_not_renewable: 'لا يمكن تجديد ترخيص هذه المركبة الآن. افتح صفحة المركبة لمعرفة السبب.',
  zone_invalid: 'يتكوّن رمز المنطقة من 3 أرقام يليها حرف أو حرفان',
  zone_not_found: 'لا توجد منطقة بهذا الرمز. تحقق منه على لافتة المواقف.',
  parking_duration_invalid: 'لم تعد هذه المدة متاحة في هذه المنطقة. اختر مدة أخرى.',
  parking_free: 'المواقف مجانية في هذا الوقت، فلا حاجة إلى الدفع.',
  trade_activity_not_found: 'لم يعد هذا النشاط متاحًا. اختر نشاطًا آخر.',
  arabic_name_invalid: 'اكتب هذا الاسم بحروف عربية ودون رموز',
  english_name_invalid: 'اكتب هذا الاسم بحروف إنجليزية ودون رموز',

  national_id_invalid: 'أدخل رقم الهوية الإماراتية كاملًا: 15 رقمًا أولها 784',
  national_id_not_found: 'هذا الرقم غير مسجّل لدى جهة الهوية والإقامة. تحقق منه في بطاقتك.',
  visa_number_invalid: 'أدخل رقم الملف كاملًا: 3 أرقام، ثم السنة، ثم 7 أرقام',
  trade_licence_number_invalid: 'أدخل أرقام الرخصة فقط، وعددها 6 أو 7 عادةً',
  licence_not_renewable: 'لا يمكن تجديد هذه الرخصة الآن، ولم يُخصم أي مبلغ. ارجع لمعرفة السبب.',

  child_name_required: 'أدخل اسم طفلك',
  birth_date_in_future: 'اختر تاريخ ميلاد لا يتجاوز اليوم',
  birth_date_too_early: 'الخطة للأطفال حتى سن {{maxAgeYears, number}}. تحقق من السنة.',
  given_date_in_future: 'اختر تاريخ اليوم أو تاريخًا سابقًا',
  given_date_before_birth: 'اختر تاريخ الميلاد، {{birthDate, date}}، أو تاريخًا بعده',

  building_code_invalid: 'يتكوّن رمز المبنى من 10 أرقام في مجموعتين من خمسة أرقام',
  building_code_not_found: 'لا يوجد مبنى بهذا الرمز. تحقق منه على اللوحة عند المدخل.',
  journey_endpoints_identical: 'نقطة الانطلاق هي الوجهة نفسها. غيّر إحداهما.',
  journey_outside_city: 'تبدأ الرحلات وتنتهي داخل المدينة. اختر محطة أو منطقة أو عنوانًا.',

  flight_not_found: 'لم تعد هذه الرحلة على لوحة الرحلات. ابحث عن رحلة أخرى.',

  tracking_number_invalid: 'يتكوّن رقم التتبّع من حرفين لاتينيين، ثم 9 أرقام، ثم حرفين',
  check_digit_incorrect: 'تحقق من رقم التتبّع، ففيه رقم خاطئ',
  case_number_invalid: 'أدخل الرقم والسنة، مثل \u2066123/2024\u2069',
  photo_invalid: 'تعذّرت قراءة الصورة. أزلها أو أرفق غيرها.',
  photo_too_large: 'الصورة كبيرة جدًا. أزلها أو أرفق صورة أصغر.',
  photo_limit_reached: 'بلغ حسابك الحد الأقصى للصور. أزل هذه الصورة لإتمام الإرسال.',
  submission_id_conflict:
    'وصلت نسختك السابقة بالرقم {{number, ltr}} دون هذه التعديلات. اضغط «إرسال» مجددًا لإرسال هذه النسخة أيضًا.',
};
