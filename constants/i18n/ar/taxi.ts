import type { ArabicDictionary } from '../arabic-dictionary';
import type { taxi as english } from '../en/taxi';

export const taxi: ArabicDictionary<typeof english> = {
  title: 'سيارة أجرة',
  call: 'الاتصال لطلب سيارة أجرة',
  bookingLine: 'رقم الحجز',
  instructions: 'أخبر موظف الحجز بمكان انتظارك.',
  beforeCalling: 'قبل الاتصال',
  findCode: 'البحث عن رمز مبناك',
  findCodeDetail: 'يوصل السائق إلى مدخل المبنى',
  estimateFare: 'تقدير الأجرة',
  estimateFareDetail: 'قارن بين سيارة الأجرة والمترو',
};
