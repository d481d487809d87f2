import type { Schema } from '@/types/api';
import type { IconName } from '@/types/icons';

type FacilityType = Schema<'FacilityType'>;

export const FACILITY_ICONS: Record<FacilityType, IconName> = {
  hospital: 'local-hospital',
  medical_centre: 'medical-services',
  clinic: 'healing',
};

export const FACILITY_TYPES = Object.keys(FACILITY_ICONS) as FacilityType[];
