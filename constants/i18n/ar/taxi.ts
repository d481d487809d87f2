import type { ArabicDictionary } from '../arabic-dictionary';
import type { taxi as english } from '../en/taxi';

export const taxi: ArabicDictionary<typeof english> = {
  title: 'سيارة أجرة',
  call: 'اتصل لطلب سيارة أجرة',
  bookingLine: 'رقم الحجز',
  instructions: 'أخبر موظف الحجز بمكان انتظارك.',
  beforeCalling: 'قبل الاتصال',
  findCode: 'اعرف رمز مبناك',
  findCodeDetail: 'يوصل السائق إلى مدخل المبنى',
  estimateFare: 'قدّر الأجرة',
  estimateFareDetail: 'قارن بين سيارة الأجرة والمترو',
};
