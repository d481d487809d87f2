import { Type, type Static } from 'typebox';
import { StringEnum } from '../../schemas/builders.js';
import { AgencyReference, CalendarDate, Instant, Uuid } from '../../schemas/common.js';
import { StoredText } from '../../schemas/text.js';

const VisaType = StringEnum(['residency', 'entry_permit'], { title: 'VisaType' });

export const VisaDetails = Type.Object({
  number: AgencyReference,
  holderName: StoredText,
  relation: StringEnum(['self', 'dependant']),
  type: VisaType,
  status: StringEnum(['active', 'expired', 'cancelled']),
  expiry: CalendarDate,
});

export const Visa = Type.Object({ id: Uuid, ...VisaDetails.properties }, { title: 'Visa' });
export type Visa = Static<typeof Visa>;

export const VisaApplicationStatus = StringEnum(
  ['submitted', 'under_review', 'documents_required', 'approved', 'issued', 'rejected'],
  { title: 'VisaApplicationStatus' },
);
export type VisaApplicationStatus = Static<typeof VisaApplicationStatus>;

export const VisaApplication = Type.Object(
  {
    number: AgencyReference,
    type: VisaType,
    status: VisaApplicationStatus,
    history: Type.Array(Type.Object({ status: VisaApplicationStatus, occurredAt: Instant }), {
      description: 'Newest first.',
    }),
  },
  { title: 'VisaApplication' },
);
export type VisaApplication = Static<typeof VisaApplication>;

export const TrackedVisaApplication = Type.Object(
  { number: AgencyReference, trackedAt: Instant },
  { title: 'TrackedVisaApplication' },
);
export type TrackedVisaApplication = Static<typeof TrackedVisaApplication>;
