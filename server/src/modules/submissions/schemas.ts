import { Type, type Static } from 'typebox';
import type { Submissions } from '../../database/tables.generated.js';
import { AgencyId } from '../../schemas/agencies.js';
import { Nullable, StringEnum } from '../../schemas/builders.js';
import { Instant, Uuid } from '../../schemas/common.js';
import { Coordinates } from '../../schemas/coordinates.js';

const MIN_TEXT_LENGTH = 10;
const MAX_TEXT_LENGTH = 1000;

export const FreeText = Type.String({
  title: 'FreeText',
  description: 'Lengths count code points. Outer whitespace does not count toward minLength.',
  minLength: MIN_TEXT_LENGTH,
  maxLength: MAX_TEXT_LENGTH,
  pattern: `\\S[\\s\\S]{${MIN_TEXT_LENGTH - 2},}\\S`,
});

export type SubmissionKind = Submissions['kind'];
export type SubmissionStatus = Submissions['status'];

const REVIEW_STATUSES = ['submitted', 'in_review', 'resolved', 'closed'] as const;

/** The first status of each kind is its initial one. */
export const STATUSES_BY_KIND = {
  ticket: REVIEW_STATUSES,
  violation: REVIEW_STATUSES,
  maintenance: ['open', 'scheduled', 'done'],
} as const satisfies Record<SubmissionKind, readonly SubmissionStatus[]>;

const requestProperties = { id: Uuid, text: FreeText, photoId: Type.Optional(Nullable(Uuid)) };

const recordProperties = {
  id: Uuid,
  number: Type.String(),
  text: Type.String(),
  photoId: Nullable(Uuid),
  createdAt: Instant,
  updatedAt: Instant,
};

const ticketProperties = {
  agency: AgencyId,
  type: StringEnum(['feedback', 'complaint'], { title: 'FeedbackType' }),
};
export const FeedbackInput = Type.Object(
  { ...requestProperties, ...ticketProperties },
  { title: 'FeedbackInput' },
);
export const FeedbackTicket = Type.Object(
  { ...recordProperties, ...ticketProperties, status: StringEnum(STATUSES_BY_KIND.ticket) },
  { title: 'FeedbackTicket' },
);

const violationProperties = {
  category: StringEnum(
    ['dangerous_driving', 'illegal_parking', 'noise', 'vandalism', 'begging', 'other'],
    { title: 'ViolationCategory' },
  ),
  ...Coordinates.properties,
};
export const ViolationInput = Type.Object(
  { ...requestProperties, ...violationProperties },
  { title: 'ViolationInput' },
);
export const ViolationReport = Type.Object(
  { ...recordProperties, ...violationProperties, status: StringEnum(STATUSES_BY_KIND.violation) },
  { title: 'ViolationReport' },
);

const MaintenanceCategory = StringEnum(
  ['air_conditioning', 'plumbing', 'electrical', 'structural', 'doors_windows', 'other'],
  { title: 'MaintenanceCategory' },
);
export const MaintenanceInput = Type.Object(
  { ...requestProperties, category: MaintenanceCategory },
  { title: 'MaintenanceInput' },
);
export const MaintenanceRequest = Type.Object(
  {
    ...recordProperties,
    category: MaintenanceCategory,
    status: StringEnum(STATUSES_BY_KIND.maintenance),
  },
  { title: 'MaintenanceRequest' },
);

export interface SubmissionByKind {
  ticket: Static<typeof FeedbackTicket>;
  violation: Static<typeof ViolationReport>;
  maintenance: Static<typeof MaintenanceRequest>;
}
