import type { Accident } from '../../../src/modules/roads/gateway.js';

export const ACCIDENT_FIXTURES: Omit<Accident, 'id' | 'reportedAt'>[] = [
  {
    severity: 'major',
    location: { ar: 'شارع الشيخ زايد', en: 'Sheikh Zayed Road' },
    description: {
      ar: 'إغلاق مسارين بعد مخرج الصفا باتجاه جبل علي.',
      en: 'Two lanes closed after the Al Safa exit, towards Jebel Ali.',
    },
    lat: 25.1785,
    lng: 55.2485,
  },
  {
    severity: 'minor',
    location: { ar: 'شارع المطار', en: 'Airport Road' },
    description: {
      ar: 'مركبتان على كتف الطريق قرب المبنى 1.',
      en: 'Two cars on the hard shoulder near Terminal 1.',
    },
    lat: 25.247,
    lng: 55.353,
  },
  {
    severity: 'moderate',
    location: { ar: 'شارع الخيل', en: 'Al Khail Road' },
    description: {
      ar: 'إغلاق المسار الأيمن عند القوز باتجاه ديرة.',
      en: 'Right lane closed at Al Quoz, towards Deira.',
    },
    lat: 25.12,
    lng: 55.245,
  },
  {
    severity: 'minor',
    location: { ar: 'شارع جميرا', en: 'Jumeirah Street' },
    description: {
      ar: 'حركة السير بطيئة قرب مسجد جميرا.',
      en: 'Slow traffic near Jumeirah Mosque.',
    },
    lat: 25.234,
    lng: 55.2655,
  },
  {
    severity: 'moderate',
    location: { ar: 'شارع رأس الخور', en: 'Ras Al Khor Road' },
    description: {
      ar: 'شاحنة تغلق مسارًا واحدًا باتجاه المدينة العالمية.',
      en: 'A lorry blocks one lane, towards International City.',
    },
    lat: 25.185,
    lng: 55.37,
  },
];
