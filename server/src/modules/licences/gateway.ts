import { Type } from 'typebox';
import { defineGatewayOperation } from '../../gateway/operation.js';
import { ListOf, Nullable } from '../../schemas/builders.js';
import { AgencyReference } from '../../schemas/common.js';
import { SubjectSearch } from '../identity/schemas.js';
import { GatewayQuote } from '../quotes/gateway.js';
import { LicenceDetails } from './schemas.js';

export const searchLicences = defineGatewayOperation({
  method: 'POST',
  path: '/licences/search',
  summary: 'List the trade licences that the given people own',
  agency: 'economy',
  request: SubjectSearch,
  response: ListOf(Type.Object({ subjectId: AgencyReference, ...LicenceDetails.properties })),
});

export const findLicence = defineGatewayOperation({
  method: 'POST',
  path: '/licences/lookup',
  summary: 'Find a trade licence by its number',
  agency: 'economy',
  request: Type.Object({ number: AgencyReference }),
  response: Type.Object({ licence: Nullable(LicenceDetails) }),
});

export const quoteLicenceRenewal = defineGatewayOperation({
  method: 'POST',
  path: '/licences/renewal-quotes',
  summary: 'Price the renewal of a trade licence; an unknown or unrenewable one gets no quote',
  agency: 'economy',
  request: Type.Object({ number: AgencyReference }),
  response: Type.Object({ quote: Nullable(GatewayQuote) }),
});
