import type { AgencyId, Provider } from '@/types/api';
import type { IconName } from '@/types/icons';

export const AGENCY_ICONS: Record<AgencyId, IconName> = {
  electricity_water: 'bolt',
  telecom_a: 'smartphone',
  telecom_b: 'router',
  municipality: 'location-city',
  federal_utility: 'water-drop',
  toll: 'toll',
  fare_card: 'contactless',
  customs: 'inventory-2',
  police: 'local-police',
  transport: 'directions-car',
  airports: 'flight',
  economy: 'storefront',
  post: 'local-post-office',
  charity_a: 'volunteer-activism',
  charity_b: 'favorite',
  islamic_affairs: 'mosque',
  health: 'local-hospital',
  residency: 'badge',
  land: 'apartment',
  housing: 'house',
  courts: 'gavel',
  education: 'school',
};

export const BILL_PROVIDERS: Provider[] = [
  'electricity_water',
  'telecom_a',
  'telecom_b',
  'municipality',
  'federal_utility',
];

export const TOP_UP_PROVIDERS = ['toll', 'fare_card', 'customs'] as const;

export const UTILITY_PROVIDERS: Provider[] = ['electricity_water', 'federal_utility'];

export const FOUNDATION_IDS = ['charity_a', 'charity_b'] as const;

export const PROVIDERS: Provider[] = [...BILL_PROVIDERS, ...TOP_UP_PROVIDERS];
