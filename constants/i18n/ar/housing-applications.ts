import type { ArabicDictionary } from '../arabic-dictionary';
import type { housingApplications as english } from '../en/housing-applications';

export const housingApplications: ArabicDictionary<typeof english> = {
  title: 'طلبات الإسكان',
  statuses: {
    under_review: 'قيد المراجعة',
    documents_required: 'مستندات مطلوبة',
    approved: 'تمت الموافقة',
    rejected: 'لم تتم الموافقة',
  },
  submitted: 'قُدّم في {{submittedDate, date}}',
  number: 'رقم الطلب',
  emptyTitle: 'لا توجد طلبات إسكان',
  emptyMessage: 'تظهر هنا الطلبات التي تقدّمها إلى هيئة الإسكان.',
  estimateLoan: 'تقدير قسط القرض',
};
