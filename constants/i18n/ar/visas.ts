import type { ArabicDictionary } from '../arabic-dictionary';
import type { visas as english } from '../en/visas';

export const visas: ArabicDictionary<typeof english> = {
  titles: { self: 'تأشيراتي وأذوناتي', dependant: 'تأشيرات المكفولين' },
  holder: 'صاحب التأشيرة',
  relations: { self: 'تأشيراتي', dependant: 'المكفولون' },
  types: { residency: 'تأشيرة إقامة', entry_permit: 'إذن دخول' },
  statuses: { active: 'قيد السريان', expired: 'انتهت الصلاحية', cancelled: 'تم الإلغاء' },
  fileNumber: 'رقم الملف',
  emptyTitles: { self: 'لا توجد تأشيرات باسمك', dependant: 'لا يوجد أحد على كفالتك' },
  emptyMessage: 'إن كنت قد تقدّمت بطلب تأشيرة أو إذن دخول، فتتبّعه برقم الملف.',
  trackApplication: 'تتبّع طلب تأشيرة',
  tracking: {
    formatHint: '3 أرقام، ثم السنة، ثم 7 أرقام',
    recent: 'طلبات تتابعها',
    emptyTitle: 'اعرف إلى أين وصل طلبك',
    emptyMessage: 'تجد رقم الملف في إيصال الطلب، ولا حاجة إلى الهوية الإماراتية.',
    progress: 'مراحل الطلب',
    willNotify: 'سنرسل إليك إشعارًا عند تغيّر الحالة.',
    statuses: {
      submitted: 'تم التقديم',
      under_review: 'قيد المراجعة',
      documents_required: 'مستندات مطلوبة',
      approved: 'تمت الموافقة',
      issued: 'تم الإصدار',
      rejected: 'لم تتم الموافقة',
    },
  },
};
