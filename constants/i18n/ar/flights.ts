import type { ArabicDictionary } from '../arabic-dictionary';
import type { flights as english } from '../en/flights';

export const flights: ArabicDictionary<typeof english> = {
  title: 'الرحلات الجوية',
  directions: {
    arrival: 'القادمة',
    departure: 'المغادرة',
  },
  search: 'رقم الرحلة أو المدينة',
  emptyTitle: 'لم نجد رحلات مطابقة',
  emptyMessage: 'تحقق من رقم الرحلة أو ابحث باسم المدينة.',
  searchIn: {
    arrival: 'البحث في الرحلات القادمة',
    departure: 'البحث في الرحلات المغادرة',
  },
  flightTitle: 'الرحلة {{number, ltr}}',
  numberAndTerminal: '{{number, ltr}} · المبنى {{terminal}}',
  scheduledAt: 'الموعد المقرر {{scheduled, time}}',
  airline: 'شركة الطيران',
  scheduled: 'الموعد المقرر',
  estimated: 'الموعد المتوقع',
  statuses: {
    scheduled: 'في موعدها',
    delayed: 'متأخرة',
    boarding: 'بدأ الصعود',
    departed: 'أقلعت',
    landed: 'هبطت',
    cancelled: 'ملغاة',
  },
  following: 'رحلات تتابعها',
  follow: 'متابعة الرحلة',
  unfollow: 'إيقاف المتابعة',
  followHint: 'يصلك تنبيه كلما تغيّرت حالتها.',
  followingHint: 'سيصلك تنبيه كلما تغيّرت حالتها، إلى أن تقلع أو تهبط.',
};
