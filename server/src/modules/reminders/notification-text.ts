import type { LocalizedText } from '../../schemas/common.js';
import { addDaysToDate } from '../../utils/city-date.js';
import { formatDate } from '../../utils/message-text.js';
import { describeDeadline } from '../deadlines/deadline-text.js';
import type { DeadlineRow } from '../deadlines/repository.js';
import type { DeadlineType } from '../deadlines/schemas.js';
import type { NotificationText } from '../notifications/create-notifications.js';
import { TENANCY_NOTICE_DAYS } from './rules.js';

// A push can be delivered days later, so no title counts the days that are left.
const TITLES: Record<DeadlineType, LocalizedText> = {
  bill: { ar: 'تذكير بدفع فاتورة', en: 'Bill payment reminder' },
  fine: { ar: 'تذكير بدفع مخالفة', en: 'Fine payment reminder' },
  vehicle: { ar: 'تذكير بتجديد ترخيص مركبة', en: 'Vehicle renewal reminder' },
  visa: { ar: 'تذكير بشأن تأشيرة', en: 'Visa reminder' },
  tenancy: { ar: 'تذكير بشأن عقد إيجار', en: 'Tenancy reminder' },
  licence: { ar: 'تذكير بتجديد رخصة', en: 'Licence renewal reminder' },
  vaccination: { ar: 'تذكير بموعد تطعيم', en: 'Vaccination reminder' },
};

export const SUMMARY_TITLE: LocalizedText = {
  ar: 'لديك أكثر من موعد يقترب',
  en: 'You have several deadlines coming up',
};

function formatBody(deadline: DeadlineRow, today: string): LocalizedText {
  const { deadlineType, dueDate } = deadline;
  const { title, subtitle } = describeDeadline(deadline);
  const date = formatDate(dueDate);

  if (deadlineType === 'tenancy' && dueDate >= addDaysToDate(today, TENANCY_NOTICE_DAYS)) {
    const noticeDate = formatDate(addDaysToDate(dueDate, -TENANCY_NOTICE_DAYS));
    return {
      ar: `ينتهي عقد الإيجار في ${date.ar}. آخر موعد للإخطار بأي تغيير هو ${noticeDate.ar}.`,
      en: `Your contract ends on ${date.en}. Give notice of any change by ${noticeDate.en}.`,
    };
  }
  // The inbox is kept when an account loses its verified identity, so it names no such record.
  if (deadlineType === 'visa' || deadlineType === 'tenancy' || deadlineType === 'licence') {
    return {
      ar: `تنتهي صلاحية ${title.ar} في ${date.ar}.`,
      en: `${title.en} expires on ${date.en}.`,
    };
  }
  return {
    ar: `${title.ar} (${subtitle.ar}): الموعد ${date.ar}.`,
    en: `${title.en} (${subtitle.en}) is due on ${date.en}.`,
  };
}

export function formatReminder(deadline: DeadlineRow, today: string): NotificationText {
  return { title: TITLES[deadline.deadlineType], body: formatBody(deadline, today) };
}
