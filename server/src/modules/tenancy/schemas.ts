import { Type, type Static } from 'typebox';
import { StringEnum } from '../../schemas/builders.js';
import { AgencyReference, AmountFils, CalendarDate, Uuid } from '../../schemas/common.js';
import { StoredText } from '../../schemas/text.js';

export const TenancyDetails = Type.Object({
  number: AgencyReference,
  property: StoredText,
  annualRentFils: AmountFils,
  start: CalendarDate,
  end: CalendarDate,
  status: StringEnum(['active', 'expired', 'pending']),
});

export const TenancyContract = Type.Object(
  { id: Uuid, ...TenancyDetails.properties },
  { title: 'TenancyContract' },
);
export type TenancyContract = Static<typeof TenancyContract>;
