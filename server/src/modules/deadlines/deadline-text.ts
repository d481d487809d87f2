import type { Provider } from '../../schemas/agencies.js';
import type { LocalizedText } from '../../schemas/common.js';
import { isolateLeftToRight } from '../../utils/message-text.js';
import type { PlateKey } from '../vehicles/plates.js';
import type { DeadlineRow } from './repository.js';
import type { Deadline } from './schemas.js';

const BILL_TITLES: Record<Provider, LocalizedText> = {
  electricity_water: { ar: 'فاتورة الكهرباء والمياه', en: 'Electricity and water bill' },
  telecom_a: { ar: 'فاتورة صدى للاتصالات', en: 'Sada Telecom bill' },
  telecom_b: { ar: 'فاتورة موجة موبايل', en: 'Mawja Mobile bill' },
  municipality: { ar: 'فاتورة البلدية', en: 'Municipality bill' },
  federal_utility: { ar: 'فاتورة المرافق الاتحادية', en: 'Federal utility bill' },
  toll: { ar: 'فاتورة التعرفة المرورية', en: 'Road toll bill' },
  fare_card: { ar: 'فاتورة بطاقة المواصلات', en: 'Fare card bill' },
  customs: { ar: 'فاتورة الجمارك', en: 'Customs bill' },
};

const RECORD_TITLES = {
  fine: { ar: 'مخالفة مرورية', en: 'Traffic fine' },
  vehicle: { ar: 'ترخيص المركبة', en: 'Vehicle registration' },
  residency: { ar: 'تأشيرة الإقامة', en: 'Residency visa' },
  entry_permit: { ar: 'إذن الدخول', en: 'Entry permit' },
  tenancy: { ar: 'عقد الإيجار', en: 'Tenancy contract' },
  licence: { ar: 'الرخصة التجارية', en: 'Trade licence' },
} satisfies Record<string, LocalizedText>;

const EMIRATE_NAMES: Record<PlateKey['emirate'], LocalizedText> = {
  dubai: { ar: 'دبي', en: 'Dubai' },
  abu_dhabi: { ar: 'أبوظبي', en: 'Abu Dhabi' },
  sharjah: { ar: 'الشارقة', en: 'Sharjah' },
  ajman: { ar: 'عجمان', en: 'Ajman' },
  umm_al_quwain: { ar: 'أم القيوين', en: 'Umm Al Quwain' },
  ras_al_khaimah: { ar: 'رأس الخيمة', en: 'Ras Al Khaimah' },
  fujairah: { ar: 'الفجيرة', en: 'Fujairah' },
};

function formatIdentifier(label: LocalizedText, identifier: string): LocalizedText {
  return { ar: `${label.ar} ${isolateLeftToRight(identifier)}`, en: `${label.en} ${identifier}` };
}

export function describeDeadline(row: DeadlineRow): Pick<Deadline, 'title' | 'subtitle'> {
  const subject = { ar: row.subjectAr, en: row.subjectEn };
  switch (row.deadlineType) {
    case 'bill':
      return {
        title: BILL_TITLES[row.qualifier],
        subtitle: formatIdentifier({ ar: 'الحساب', en: 'Account' }, subject.en),
      };
    case 'fine':
    case 'vehicle':
      return {
        title: RECORD_TITLES[row.deadlineType],
        subtitle: formatIdentifier(EMIRATE_NAMES[row.qualifier], subject.en),
      };
    case 'visa':
      return { title: RECORD_TITLES[row.qualifier], subtitle: subject };
    case 'tenancy':
    case 'licence':
      return { title: RECORD_TITLES[row.deadlineType], subtitle: subject };
    case 'vaccination':
      return {
        title: { ar: `تطعيم ${row.qualifier}`, en: `Vaccination for ${row.qualifier}` },
        subtitle: subject,
      };
  }
}
