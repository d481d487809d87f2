import type { ArabicDictionary } from '../arabic-dictionary';
import type { deadlines as english } from '../en/deadlines';

export const deadlines: ArabicDictionary<typeof english> = {
  title: 'مواعيد قادمة',
  seeAll: 'عرض الكل',
  groups: {
    overdue: 'متأخرة',
    thisWeek: 'هذا الأسبوع',
    thisMonth: 'هذا الشهر',
    later: 'لاحقًا',
  },
  daysLeft_zero: 'اليوم',
  daysLeft_one: 'غدًا',
  daysLeft_two: 'بعد يومين',
  daysLeft_few: 'بعد {{count}} أيام',
  daysLeft_many: 'بعد {{count}} يومًا',
  daysLeft_other: 'بعد {{count}} يوم',
  daysOverdue_zero: 'اليوم',
  daysOverdue_one: 'تأخير يوم',
  daysOverdue_two: 'تأخير يومين',
  daysOverdue_few: 'تأخير {{count}} أيام',
  daysOverdue_many: 'تأخير {{count}} يومًا',
  daysOverdue_other: 'تأخير {{count}} يوم',
  emptyTitle: 'لا توجد مواعيد قادمة',
  emptyMessage: 'اربط حسابًا، أو أضف مركبة أو طفلًا، أو وثّق هويتك، وسنذكّرك قبل كل موعد.',
};
