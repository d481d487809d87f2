import type { ArabicDictionary } from '../arabic-dictionary';
import type { relativeDays as english } from '../en/relative-days';

export const relativeDays: ArabicDictionary<typeof english> = {
  yesterday: 'أمس',
  tomorrow: 'غدًا',
};
