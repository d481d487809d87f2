import type { Static } from 'typebox';
import { StringEnum } from './builders.js';

export const BILL_PROVIDERS = [
  'electricity_water',
  'telecom_a',
  'telecom_b',
  'municipality',
  'federal_utility',
] as const;

export const TOP_UP_PROVIDERS = ['toll', 'fare_card', 'customs'] as const;

export const PROVIDERS = [...BILL_PROVIDERS, ...TOP_UP_PROVIDERS] as const;

export const AGENCY_IDS = [
  ...PROVIDERS,
  'police',
  'transport',
  'airports',
  'economy',
  'post',
  'charity_a',
  'charity_b',
  'islamic_affairs',
  'health',
  'residency',
  'land',
  'housing',
  'courts',
  'education',
] as const;

export const Provider = StringEnum(PROVIDERS, { title: 'Provider' });
export type Provider = Static<typeof Provider>;

export const AgencyId = StringEnum(AGENCY_IDS, { title: 'AgencyId' });
export type AgencyId = Static<typeof AgencyId>;

export const GATEWAY_TARGETS = [...AGENCY_IDS, 'payments', 'sms', 'events', 'places'] as const;

/** An agency, or a service of the gateway itself. Each has its own circuit breaker. */
export const GatewayTarget = StringEnum(GATEWAY_TARGETS, { title: 'GatewayTarget' });
export type GatewayTarget = Static<typeof GatewayTarget>;
