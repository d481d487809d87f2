import { Type } from 'typebox';
import { defineGatewayEvent } from '../../gateway/event.js';
import { defineGatewayOperation } from '../../gateway/operation.js';
import { ListOf, Nullable } from '../../schemas/builders.js';
import { AgencyReference } from '../../schemas/common.js';
import { SubjectSearch } from '../identity/schemas.js';
import { VisaApplication, VisaApplicationStatus, VisaDetails } from './schemas.js';

export const searchVisas = defineGatewayOperation({
  method: 'POST',
  path: '/visas/search',
  summary: 'List the visas and entry permits that the given people hold or sponsor',
  agency: 'residency',
  request: SubjectSearch,
  response: ListOf(Type.Object({ subjectId: AgencyReference, ...VisaDetails.properties })),
});

export const findVisaApplication = defineGatewayOperation({
  method: 'POST',
  path: '/visa-applications/lookup',
  summary: 'Find a visa or entry permit application by its file number',
  agency: 'residency',
  request: Type.Object({ number: AgencyReference }),
  response: Type.Object({ application: Nullable(VisaApplication) }),
});

export const visaApplicationStatusChanged = defineGatewayEvent({
  type: 'visa_application_status_changed',
  summary: 'A visa or entry permit application reached a new status',
  payload: Type.Object({ number: AgencyReference, status: VisaApplicationStatus }),
});
