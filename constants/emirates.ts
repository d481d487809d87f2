import type { Schema } from '@/types/api';

export const EMIRATES: Schema<'Emirate'>[] = [
  'dubai',
  'abu_dhabi',
  'sharjah',
  'ajman',
  'umm_al_quwain',
  'ras_al_khaimah',
  'fujairah',
];

export const DEFAULT_EMIRATE: Schema<'Emirate'> = 'dubai';
