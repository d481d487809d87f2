import type { Schema } from '@/types/api';
import type { IconName } from '@/types/icons';
import type { Tone } from './theme';

type InstitutionType = Schema<'InstitutionType'>;
type Rating = Schema<'InstitutionRating'>;

export const INSTITUTION_ICONS: Record<InstitutionType, IconName> = {
  school: 'backpack',
  university: 'school',
};

export const RATING_TONES: Record<Rating, Tone> = {
  outstanding: 'success',
  very_good: 'success',
  good: 'info',
  acceptable: 'warning',
  weak: 'danger',
  not_rated: 'neutral',
};

export const RATINGS = Object.keys(RATING_TONES) as Rating[];

export const CURRICULA: Record<InstitutionType, Schema<'Curriculum'>[]> = {
  school: ['uk', 'us', 'indian', 'ib', 'ministry', 'french', 'other'],
  university: ['uk', 'us', 'indian', 'ministry', 'french', 'other'],
};

export const LEVELS: Record<InstitutionType, Schema<'EducationLevel'>[]> = {
  school: ['kindergarten', 'primary', 'secondary'],
  university: ['diploma', 'bachelor', 'master', 'doctorate'],
};

export const FEE_BOUNDS_FILS = [20_000, 30_000, 40_000, 50_000, 60_000, 80_000, 100_000].map(
  (dirhams) => dirhams * 100,
);
