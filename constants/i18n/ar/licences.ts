import type { ArabicDictionary } from '../arabic-dictionary';
import type { licences as english } from '../en/licences';

export const licences: ArabicDictionary<typeof english> = {
  title: 'الرخص التجارية',
  statuses: { active: 'سارية', expired: 'منتهية', suspended: 'موقوفة' },
  number: 'رقم الرخصة',
  renew: 'تجديد',
  renewNamed: 'تجديد رخصة {{name}}',
  renewalBlockers: {
    not_due: 'يُتاح التجديد عند اقتراب تاريخ الانتهاء.',
    suspended: 'لا يمكن تجديد رخصة موقوفة. تواصل مع جهة الاقتصاد والسياحة.',
    lease_expired: 'لتجديد الرخصة، سجّل أولًا عقد إيجار ساريًا لمقر العمل.',
  },
  emptyTitle: 'لا توجد رخص باسمك',
  emptyMessage: 'يمكنك البحث عن أي رخصة برقمها وتجديدها.',
  views: { own: 'رخصي', lookup: 'البحث بالرقم' },
  lookup: {
    formatHint: '6 أو 7 أرقام، في أعلى الرخصة',
    submit: 'البحث عن الرخصة',
    introductionTitle: 'تحقق من أي رخصة أو جدّدها',
    introductionMessage: 'يكفيك رقم الرخصة، حتى لو كنت خارج الدولة.',
  },
};
