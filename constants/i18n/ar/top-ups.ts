import type { ArabicDictionary } from '../arabic-dictionary';
import type { topUps as english } from '../en/top-ups';

export const topUps: ArabicDictionary<typeof english> = {
  balance: 'الرصيد الحالي',
  chooseAmount: 'مبلغ الشحن',
  topUp: 'اشحن الرصيد',
  balanceAfter: 'الرصيد بعد الشحن',
  balanceCap: 'الحد الأقصى للرصيد',
  noAccountMessage: 'اربط حسابك مرة واحدة لتطّلع على رصيده وتشحنه.',
};
