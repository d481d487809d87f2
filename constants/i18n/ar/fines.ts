import type { ArabicDictionary } from '../arabic-dictionary';
import type { fines as english } from '../en/fines';

export const fines: ArabicDictionary<typeof english> = {
  title: 'المخالفات المرورية',
  introductionTitle: 'الاستعلام عن المخالفات',
  introduction: 'استعلم عن أي مركبة أو رخصة قيادة، ثم اختر المخالفات المراد دفعها.',
  searchBy: 'طريقة البحث',
  modes: { plate: 'برقم اللوحة', licence: 'برخصة القيادة' },
  licenceNumber: 'رقم رخصة القيادة',
  licenceHint: 'الرقم المطبوع على وجه الرخصة',
  search: 'البحث عن المخالفات',
  notFound: {
    plate: { title: 'لا توجد مركبة بهذه اللوحة', message: 'تحقق من الإمارة والرمز والرقم.' },
    licence: { title: 'لا توجد رخصة بهذا الرقم', message: 'تحقق من الرقم في رخصة القيادة.' },
  },
  noFinesTitle: 'لا توجد مخالفات مستحقة',
  noFinesMessage: 'ليس هناك ما يجب دفعه.',
  sections: { open: 'مخالفات مستحقة', paid: 'دُفعت مؤخرًا' },
  status: { open: 'غير مدفوعة', overdue: 'متأخرة', paid: 'مدفوعة' },
  number: 'رقم المخالفة',
  select: 'اختر المخالفات المراد دفعها',
  pay_zero: 'ادفع {{count}} مخالفة · {{totalFils, amount}}',
  pay_one: 'ادفع مخالفة واحدة · {{totalFils, amount}}',
  pay_two: 'ادفع مخالفتين · {{totalFils, amount}}',
  pay_few: 'ادفع {{count}} مخالفات · {{totalFils, amount}}',
  pay_many: 'ادفع {{count}} مخالفة · {{totalFils, amount}}',
  pay_other: 'ادفع {{count}} مخالفة · {{totalFils, amount}}',
};
