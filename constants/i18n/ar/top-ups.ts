import type { ArabicDictionary } from '../arabic-dictionary';
import type { topUps as english } from '../en/top-ups';

export const topUps: ArabicDictionary<typeof english> = {
  balance: 'الرصيد الحالي',
  chooseAmount: 'مبلغ التعبئة',
  topUp: 'عبّئ الرصيد',
  balanceAfter: 'الرصيد بعد التعبئة',
  balanceCap: 'الحد الأقصى للرصيد',
  noAccountMessage: 'اربط حسابك مرة واحدة للاطلاع على رصيده وتعبئته.',
};
