import type { ArabicDictionary } from '../arabic-dictionary';
import type { healthDirectory as english } from '../en/health-directory';

export const healthDirectory: ArabicDictionary<typeof english> = {
  doctors: 'الأطباء',
  doctor: 'الطبيب',
  facilities: 'العيادات والمستشفيات',
  facility: 'المنشأة الصحية',
  search: 'اسم أو تخصص أو منطقة',
  specialty: 'التخصص',
  specialties: 'التخصصات',
  facilityType: 'نوع المنشأة',
  facilityTypes: { hospital: 'مستشفى', medical_centre: 'مركز طبي', clinic: 'عيادة' },
  open24h: '24 ساعة',
  experience: 'الخبرة',
  practisingFor: 'الخبرة: {{duration}}',
  years_zero: 'أقل من سنة',
  years_one: 'سنة واحدة',
  years_two: 'سنتان',
  years_few: '{{count}} سنوات',
  years_many: '{{count}} سنة',
  years_other: '{{count}} سنة',
  languages: 'اللغات',
};
