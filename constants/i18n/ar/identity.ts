import type { ArabicDictionary } from '../arabic-dictionary';
import type { identity as english } from '../en/identity';

export const identity: ArabicDictionary<typeof english> = {
  verify: 'توثيق الهوية',
  promptTitle: 'لنتأكد من هويتك أولًا',
  promptMessage: 'وثّق هويتك الإماراتية مرة واحدة لتطّلع على السجلات المحفوظة باسمك لدى الجهات.',
  housingInvitation: 'تُتاح بعده للمواطنين قروض الإسكان وطلباته وصيانة المساكن',
  introduction:
    'سترسل جهة الهوية والإقامة رمزًا إلى رقم الهاتف المتحرك المسجّل في هويتك. لا يحتفظ ليوان برقم هويتك.',
  nationalId: 'رقم الهوية الإماراتية',
  nationalIdHint: '15 رقمًا على وجه بطاقتك، أولها 784',
  changeNationalId: 'استخدام رقم هوية آخر',
  verified: 'تم توثيق هويتك',
  expiresToday: 'تنتهي الصلاحية اليوم',
  daysLeft_zero: 'بقي {{count}} يوم',
  daysLeft_one: 'بقي يوم واحد',
  daysLeft_two: 'بقي يومان',
  daysLeft_few: 'بقيت {{count}} أيام',
  daysLeft_many: 'بقي {{count}} يومًا',
  daysLeft_other: 'بقي {{count}} يوم',
  daysSinceExpiry_zero: 'انتهت الصلاحية اليوم',
  daysSinceExpiry_one: 'انتهت الصلاحية منذ يوم واحد',
  daysSinceExpiry_two: 'انتهت الصلاحية منذ يومين',
  daysSinceExpiry_few: 'انتهت الصلاحية منذ {{count}} أيام',
  daysSinceExpiry_many: 'انتهت الصلاحية منذ {{count}} يومًا',
  daysSinceExpiry_other: 'انتهت الصلاحية منذ {{count}} يوم',
};
