import { Type, type Static, type TObject, type TUnsafe } from 'typebox';
import { defineGatewayEvent } from '../../gateway/event.js';
import { defineGatewayOperation } from '../../gateway/operation.js';
import { AgencyId } from '../../schemas/agencies.js';
import { Nullable, StringEnum } from '../../schemas/builders.js';
import { AgencyReference, RecordVersion, Uuid } from '../../schemas/common.js';
import { Latitude, Longitude } from '../../schemas/coordinates.js';
import {
  FreeText,
  STATUSES_BY_KIND,
  type SubmissionKind,
  type SubmissionStatus,
} from './schemas.js';

const SubmissionContent = Type.Object(
  {
    agency: AgencyId,
    category: Type.String({ maxLength: 30, description: 'For a ticket, its type.' }),
    text: FreeText,
    lat: Nullable(Latitude),
    lng: Nullable(Longitude),
    photoId: Nullable(Uuid),
  },
  { title: 'SubmissionContent' },
);
export type SubmissionContent = Static<typeof SubmissionContent>;

const NewSubmission = Type.Object(
  {
    id: Uuid,
    submitterId: Type.String({
      description: 'The subjectId for a maintenance request, otherwise an opaque id of the user.',
    }),
    content: SubmissionContent,
    photoBase64: Nullable(Type.String({ description: 'The JPEG of content.photoId.' })),
  },
  {
    title: 'NewSubmission',
    description:
      'A repeat of submitterId and id changes nothing. Its response has the current status, ' +
      'and the content exactly as the first request gave it.',
  },
);

/** `number` is unique within its kind. */
function StatusOf(kind: SubmissionKind): TObject<{
  number: typeof AgencyReference;
  status: TUnsafe<SubmissionStatus>;
  version: typeof RecordVersion;
}> {
  return Type.Object({
    number: AgencyReference,
    status: StringEnum<SubmissionStatus>(STATUSES_BY_KIND[kind]),
    version: RecordVersion,
  });
}
export type StatusChange = Static<ReturnType<typeof StatusOf>>;
export type GatewaySubmission = StatusChange & { content: SubmissionContent };

export const createTicket = defineGatewayOperation({
  method: 'POST',
  path: '/tickets',
  summary: 'Send feedback or a complaint to an agency',
  request: NewSubmission,
  agency: (request) => request.content.agency,
  response: Type.Object({ ...StatusOf('ticket').properties, content: SubmissionContent }),
});

export const createViolationReport = defineGatewayOperation({
  method: 'POST',
  path: '/violation-reports',
  summary: 'Report a violation',
  agency: 'police',
  request: NewSubmission,
  response: Type.Object({ ...StatusOf('violation').properties, content: SubmissionContent }),
});

export const createMaintenanceRequest = defineGatewayOperation({
  method: 'POST',
  path: '/maintenance-requests',
  summary: "Request maintenance of a national's home",
  agency: 'housing',
  request: NewSubmission,
  response: Type.Object({ ...StatusOf('maintenance').properties, content: SubmissionContent }),
});

export const ticketUpdated = defineGatewayEvent({
  type: 'ticket_updated',
  summary: "A ticket's status changed",
  payload: StatusOf('ticket'),
});

export const violationUpdated = defineGatewayEvent({
  type: 'violation_updated',
  summary: "A violation report's status changed",
  payload: StatusOf('violation'),
});

export const maintenanceUpdated = defineGatewayEvent({
  type: 'maintenance_updated',
  summary: "A maintenance request's status changed",
  payload: StatusOf('maintenance'),
});

export const CONTRACT_BY_KIND = {
  ticket: { createOperation: createTicket, statusEvent: ticketUpdated },
  violation: { createOperation: createViolationReport, statusEvent: violationUpdated },
  maintenance: { createOperation: createMaintenanceRequest, statusEvent: maintenanceUpdated },
};

export const SUBMISSION_KINDS = Object.keys(CONTRACT_BY_KIND) as SubmissionKind[];
