import type { Foundation } from '../../../src/modules/donations/gateway.js';

const DONATION_LIMITS = { minimumFils: 100, maximumFils: 10_000_000, stepFils: 1 };

export const FOUNDATION_FIXTURES: Record<Foundation['id'], Omit<Foundation, 'id'>> = {
  charity_a: {
    mission: {
      ar: 'تساند الأسر المتعففة بتوفير الغذاء والمياه النظيفة والعلاج.',
      en: 'Helps families in need with food, clean water and medical care.',
    },
    programmes: [
      {
        name: { ar: 'السلال الغذائية', en: 'Food parcels' },
        summary: {
          ar: 'مؤونة شهر كامل للأسر المحدودة الدخل',
          en: "A month's groceries for low-income families",
        },
      },
      {
        name: { ar: 'سقيا الماء', en: 'Clean water' },
        summary: {
          ar: 'آبار وبرّادات مياه في المناطق المحتاجة',
          en: 'Wells and water coolers where they are needed',
        },
      },
      {
        name: { ar: 'علاج المرضى', en: 'Patient care' },
        summary: {
          ar: 'عمليات وأدوية لمن لا يملكون تأمينًا صحيًا',
          en: 'Surgery and medicine for uninsured patients',
        },
      },
    ],
    amountOptions: { ...DONATION_LIMITS, presetsFils: [1000, 5000, 10_000, 50_000] },
  },
  charity_b: {
    mission: {
      ar: 'تتيح التعليم للأيتام وأبناء الأسر المحدودة الدخل حتى التخرّج.',
      en: 'Keeps orphans and children of low-income families in education until they graduate.',
    },
    programmes: [
      {
        name: { ar: 'الرسوم الدراسية', en: 'School fees' },
        summary: {
          ar: 'منح للطلبة المتعثرين في سداد الرسوم',
          en: 'Grants for pupils whose families cannot pay',
        },
      },
      {
        name: { ar: 'كفالة الأيتام', en: 'Orphan sponsorship' },
        summary: {
          ar: 'مخصصات شهرية وإرشاد حتى سن الثامنة عشرة',
          en: 'A monthly allowance and a mentor until age 18',
        },
      },
      {
        name: { ar: 'الحقيبة المدرسية', en: 'School supplies' },
        summary: {
          ar: 'كتب وزيّ مدرسي وحواسيب مع بداية كل عام',
          en: 'Books, uniforms and laptops for each new year',
        },
      },
    ],
    amountOptions: { ...DONATION_LIMITS, presetsFils: [2500, 10_000, 25_000, 100_000] },
  },
};
