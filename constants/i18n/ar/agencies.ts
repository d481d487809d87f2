import type { ArabicDictionary } from '../arabic-dictionary';
import type { agencies as english } from '../en/agencies';

export const agencies: ArabicDictionary<typeof english> = {
  electricity_water: 'الكهرباء والمياه',
  telecom_a: 'صدى للاتصالات',
  telecom_b: 'موجة موبايل',
  municipality: 'البلدية',
  federal_utility: 'المرافق الاتحادية',
  toll: 'التعرفة المرورية',
  fare_card: 'بطاقة المواصلات',
  customs: 'الجمارك',
  police: 'الشرطة',
  transport: 'الطرق والمواصلات',
  airports: 'المطارات',
  economy: 'الاقتصاد والسياحة',
  post: 'البريد',
  charity_a: 'مؤسسة غيث الخيرية',
  charity_b: 'مؤسسة منارة الخيرية',
  islamic_affairs: 'الشؤون الإسلامية',
  health: 'هيئة الصحة',
  residency: 'الهوية والإقامة',
  land: 'الأراضي والأملاك',
  housing: 'هيئة الإسكان',
  courts: 'المحاكم',
  education: 'هيئة التعليم',
};
