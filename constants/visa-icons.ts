import type { Schema } from '@/types/api';
import type { IconName } from '@/types/icons';

export const VISA_ICONS: Record<Schema<'VisaType'>, IconName> = {
  residency: 'badge',
  entry_permit: 'flight-land',
};
