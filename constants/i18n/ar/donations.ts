import type { ArabicDictionary } from '../arabic-dictionary';
import type { donations as english } from '../en/donations';

export const donations: ArabicDictionary<typeof english> = {
  chooseAmount: 'مبلغ التبرّع',
  programmes: 'أين يذهب تبرّعك',
  donate: 'تبرّع',
};
