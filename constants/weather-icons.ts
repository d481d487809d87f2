import type { Schema } from '@/types/api';
import type { IconName } from '@/types/icons';

export const WEATHER_ICONS: Record<Schema<'WeatherHour'>['condition'], IconName> = {
  sunny: 'wb-sunny',
  clear: 'bedtime',
  partly_cloudy: 'filter-drama',
  cloudy: 'cloud',
  fog: 'foggy',
  dust: 'air',
  rain: 'umbrella',
};
