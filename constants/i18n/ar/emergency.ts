import type { ArabicDictionary } from '../arabic-dictionary';
import type { emergency as english } from '../en/emergency';

export const emergency: ArabicDictionary<typeof english> = {
  shortTitle: 'الطوارئ',
  title: 'أرقام الطوارئ',
  explanation: 'هذه المكالمات مجانية ولا تحتاج إلى اتصال بالإنترنت.',
  callNumber: 'اتصال: {{name}}، {{phoneNumber}}',
  names: {
    police: 'الشرطة',
    ambulance: 'الإسعاف',
    fire: 'الدفاع المدني',
    utility: 'الكهرباء والمياه',
  },
  notUrgent: 'ليست حالة طارئة؟',
  policeEnquiries: 'استفسارات الشرطة',
};
