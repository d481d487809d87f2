import type { Schema } from '@/types/api';
import type { IconName } from '@/types/icons';

export type PlaceType = Schema<'PlaceType'>;

export const PLACE_TYPE_ICONS: Record<PlaceType, IconName> = {
  pharmacy: 'local-pharmacy',
  mosque: 'mosque',
  fuel_station: 'local-gas-station',
  atm: 'local-atm',
  health_facility: 'local-hospital',
  police_station: 'local-police',
  testing_centre: 'car-repair',
};

export const PLACE_TYPES = Object.keys(PLACE_TYPE_ICONS) as PlaceType[];
