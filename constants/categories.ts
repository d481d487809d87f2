import type { IconName } from '@/types/icons';

/** In the order of Home's tiles. */
export const CATEGORY_ICONS = {
  utilities: 'bolt',
  driving: 'directions-car',
  transport: 'directions-subway',
  general: 'apps',
  islam: 'mosque',
  health: 'local-hospital',
  visas: 'badge',
  housing: 'house',
  justice: 'gavel',
  education: 'school',
  business: 'storefront',
} satisfies Record<string, IconName>;

export type CategoryId = keyof typeof CATEGORY_ICONS;

export const CATEGORY_IDS = Object.keys(CATEGORY_ICONS) as CategoryId[];
