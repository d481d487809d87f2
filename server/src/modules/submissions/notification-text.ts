import type { LocalizedText } from '../../schemas/common.js';
import { isolateLeftToRight } from '../../utils/message-text.js';
import type { NotificationText } from '../notifications/create-notifications.js';
import type { StatusChange } from './gateway.js';
import type { SubmissionStatus } from './schemas.js';

const TITLES = {
  ticket: { ar: 'تحديث بشأن تذكرتك', en: 'Your ticket was updated' },
  maintenance: { ar: 'تحديث بشأن طلب الصيانة', en: 'Your maintenance request was updated' },
};

const STATUS_NAMES: Record<SubmissionStatus, LocalizedText> = {
  submitted: { ar: 'تم الإرسال', en: 'submitted' },
  in_review: { ar: 'قيد المراجعة', en: 'under review' },
  resolved: { ar: 'تمت المعالجة', en: 'resolved' },
  closed: { ar: 'تم الإغلاق', en: 'closed' },
  open: { ar: 'مفتوح', en: 'open' },
  scheduled: { ar: 'تم تحديد موعد', en: 'scheduled' },
  done: { ar: 'مكتمل', en: 'done' },
};

export function formatStatusNotification(
  kind: keyof typeof TITLES,
  { number, status }: StatusChange,
): NotificationText {
  const statusName = STATUS_NAMES[status];
  return {
    title: TITLES[kind],
    body: {
      ar: `الحالة الجديدة للرقم ${isolateLeftToRight(number)}: ${statusName.ar}.`,
      en: `${number} is now ${statusName.en}.`,
    },
  };
}
