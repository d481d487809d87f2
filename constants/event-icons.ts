import type { Schema } from '@/types/api';
import type { IconName } from '@/types/icons';

export const EVENT_ICONS: Record<Schema<'CityEventCategory'>, IconName> = {
  culture: 'palette',
  music: 'music-note',
  sport: 'directions-run',
  family: 'family-restroom',
  food: 'restaurant',
  business: 'business-center',
};
