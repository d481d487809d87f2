import type { ArabicDictionary } from '../arabic-dictionary';
import type { charts as english } from '../en/charts';

export const charts: ArabicDictionary<typeof english> = {
  increase: 'أعلى من {{period}} بنسبة {{percent, number}}%',
  decrease: 'أقل من {{period}} بنسبة {{percent, number}}%',
  unchanged: 'دون تغيير عن {{period}}',
  highest: 'الأعلى: {{value}} ({{period}})',
  lowest: 'الأدنى: {{value}} ({{period}})',
  gaps: 'لا توجد قراءة: {{periods}}',
  noReading: 'لا توجد قراءة',
  compactUnits: {
    thousand: '{{value}} ألف',
    million: '{{value}} مليون',
    billion: '{{value}} مليار',
  },
};
