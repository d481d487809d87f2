import type { components } from './api.generated';

/** A named schema of server/openapi.json, such as `Schema<'Bill'>`. */
export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];

export type AgencyId = Schema<'AgencyId'>;
export type Language = Schema<'Language'>;
export type LocalizedText = Schema<'LocalizedText'>;
export type Provider = Schema<'Provider'>;

/** The API's error codes, and those for a request that got no response. */
export type ErrorCode = Schema<'ErrorCode'> | 'network_error' | 'timeout';
