import type { TradeActivity } from '../../../src/modules/trade-activities/gateway.js';
import type { LocalizedText } from '../../../src/schemas/common.js';

interface Sector {
  name: LocalizedText;
  /** A trade name may contain these only for an activity of this sector. */
  exclusiveWords: string[];
  activities: [code: string, licenceType: TradeActivity['licenceType'], en: string, ar: string][];
}

export const SECTORS: Sector[] = [
  {
    name: { ar: 'الأغذية والمشروبات', en: 'Food and drink' },
    exclusiveWords: ['restaurant', 'cafe', 'bakery', 'مطعم', 'مقهى', 'مخبز'],
    activities: [
      ['561001', 'commercial', 'Restaurant', 'مطعم'],
      ['563001', 'commercial', 'Coffee shop', 'مقهى'],
      ['562101', 'commercial', 'Catering services', 'خدمات التموين بالأغذية'],
      ['107101', 'industrial', 'Bakery', 'مخبز'],
      ['107302', 'industrial', 'Chocolate and sweets manufacturing', 'صناعة الشوكولاتة والحلويات'],
      ['103004', 'industrial', 'Dates drying and packing', 'تجفيف التمور وتعبئتها'],
    ],
  },
  {
    name: { ar: 'التجزئة والجملة', en: 'Retail and wholesale' },
    exclusiveWords: ['supermarket', 'grocery', 'jewellery', 'سوبرماركت', 'بقالة', 'مجوهرات'],
    activities: [
      ['469001', 'commercial', 'General trading', 'تجارة عامة'],
      ['471102', 'commercial', 'Grocery', 'بقالة'],
      ['477101', 'commercial', 'Ready-made garments trading', 'تجارة الملابس الجاهزة'],
      ['477203', 'commercial', 'Perfumes and cosmetics trading', 'تجارة العطور ومستحضرات التجميل'],
      ['477305', 'commercial', 'Gold and jewellery trading', 'تجارة الذهب والمجوهرات'],
      ['474102', 'commercial', 'Mobile phones trading', 'تجارة الهواتف المتحركة'],
      ['477311', 'commercial', 'Flowers and plants trading', 'تجارة الزهور والنباتات'],
      ['479101', 'commercial', 'Online selling', 'البيع عبر الإنترنت'],
    ],
  },
  {
    name: { ar: 'التقنية والإعلام', en: 'Technology and media' },
    exclusiveWords: ['software', 'برمجيات'],
    activities: [
      ['620101', 'professional', 'Software development', 'تطوير البرمجيات'],
      ['620204', 'professional', 'Cyber security services', 'خدمات الأمن السيبراني'],
      ['731001', 'professional', 'Advertising and marketing', 'الدعاية والتسويق'],
      ['742001', 'professional', 'Photography studio', 'استوديو تصوير'],
    ],
  },
  {
    name: { ar: 'خدمات الأعمال', en: 'Business services' },
    exclusiveWords: ['accounting', 'translation', 'محاسبة', 'ترجمة'],
    activities: [
      ['702001', 'professional', 'Management consultancy', 'استشارات إدارية'],
      ['692001', 'professional', 'Accounting and bookkeeping', 'المحاسبة ومسك الدفاتر'],
      ['749002', 'professional', 'Legal translation', 'ترجمة قانونية'],
      ['823001', 'professional', 'Event management', 'تنظيم الفعاليات'],
    ],
  },
  {
    name: { ar: 'البناء والعقارات', en: 'Construction and property' },
    exclusiveWords: ['contracting', 'real estate', 'مقاولات', 'عقارات'],
    activities: [
      ['410001', 'commercial', 'Building contracting', 'مقاولات البناء'],
      ['682001', 'commercial', 'Real estate brokerage', 'وساطة عقارية'],
      ['741002', 'professional', 'Interior design', 'تصميم داخلي'],
      ['812101', 'professional', 'Building cleaning services', 'خدمات تنظيف المباني'],
      ['162201', 'industrial', 'Carpentry workshop', 'ورشة نجارة'],
    ],
  },
  {
    name: { ar: 'السفر والنقل', en: 'Travel and transport' },
    exclusiveWords: ['hotel', 'tourism', 'cargo', 'فندق', 'سياحة', 'شحن'],
    activities: [
      ['791101', 'tourism', 'Travel agency', 'وكالة سفر'],
      ['791202', 'tourism', 'Desert tour operator', 'تنظيم الرحلات الصحراوية'],
      ['551001', 'tourism', 'Hotel', 'فندق'],
      ['771001', 'commercial', 'Car rental', 'تأجير السيارات'],
      ['532001', 'commercial', 'Delivery services', 'خدمات التوصيل'],
    ],
  },
  {
    name: { ar: 'الخدمات الشخصية', en: 'Personal services' },
    exclusiveWords: ['salon', 'laundry', 'tailoring', 'صالون', 'مصبغة', 'خياطة'],
    activities: [
      ['960201', 'professional', 'Beauty salon', 'صالون تجميل'],
      ['960202', 'professional', 'Barber shop', 'صالون حلاقة'],
      ['960101', 'professional', 'Laundry', 'مصبغة'],
      ['141005', 'professional', 'Tailoring and embroidery', 'الخياطة والتطريز'],
      ['931102', 'professional', 'Fitness centre', 'مركز لياقة بدنية'],
    ],
  },
];

export const TRADE_ACTIVITIES: TradeActivity[] = SECTORS.flatMap((sector) =>
  sector.activities.map(([code, licenceType, en, ar]) => ({
    code,
    licenceType,
    name: { ar, en },
    sector: sector.name,
  })),
);
