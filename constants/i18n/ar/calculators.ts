import type { ArabicDictionary } from '../arabic-dictionary';
import type { calculators as english } from '../en/calculators';

export const calculators: ArabicDictionary<typeof english> = {
  calculate: 'احتساب',
  fieldError: '{{label}}: {{reason}}',
  rent: {
    title: 'حاسبة زيادة الإيجار',
    currentRent: 'الإيجار السنوي الحالي',
    averageRent: 'متوسط الإيجار السنوي',
    averageRentHint: 'للمساكن المماثلة في منطقتك، وفق مؤشر الإيجارات',
    highestRent: 'الحد الأقصى للإيجار الجديد',
    increase: 'زيادة تصل إلى {{increasePercent, number}}%، أي {{increaseFils, amount}}',
    noIncrease: 'لا يُسمح بأي زيادة (0%)',
    bands: 'الزيادة المسموح بها',
    firstBand: 'دون المتوسط حتى {{maxPercent, number}}%',
    middleBand: 'دون المتوسط بأكثر من {{minPercent, number}}% حتى {{maxPercent, number}}%',
    lastBand: 'دون المتوسط بأكثر من {{minPercent, number}}%',
    // The Arabic letter mark orders the sign as it is inside an Arabic sentence.
    percent: '\u061c{{percent, number}}%',
    applicableBand: 'تنطبق على إيجارك',
  },
  loan: {
    title: 'حاسبة قرض الإسكان',
    introduction: 'هذه الأرقام تقديرية، وتحدد هيئة الإسكان شروط قرضك.',
    principal: 'مبلغ القرض',
    annualRate: 'نسبة الفائدة السنوية (%)',
    annualRateHint: 'قروض الإسكان بلا فوائد عادةً: 0%',
    monthCount: 'مدة السداد بالأشهر',
    monthCountHint: '300 شهر تعادل 25 سنة',
    monthlyPayment: 'القسط الشهري',
    totalInterest: 'إجمالي الفوائد',
    total: 'إجمالي السداد',
  },
};
