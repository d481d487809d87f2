import { Type, type Static } from 'typebox';
import { Nullable, StringEnum } from '../../schemas/builders.js';
import { AgencyReference, CalendarDate, TypedIdentifier, Uuid } from '../../schemas/common.js';
import { StoredText } from '../../schemas/text.js';

export const LicenceDetails = Type.Object({
  number: AgencyReference,
  tradeName: StoredText,
  expiry: CalendarDate,
  status: StringEnum(['active', 'expired', 'suspended']),
  renewalBlocker: Nullable(StringEnum(['not_due', 'suspended', 'lease_expired'])),
});
export type LicenceDetails = Static<typeof LicenceDetails>;

export const Licence = Type.Object(
  { id: Uuid, ...LicenceDetails.properties, renewable: Type.Boolean() },
  { title: 'Licence' },
);
export type Licence = Static<typeof Licence>;

export const LicenceRequest = Type.Object({ number: TypedIdentifier });
