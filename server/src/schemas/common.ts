import { Type, type Static } from 'typebox';
import { StringEnum } from './builders.js';

export const MAX_AMOUNT_FILS = 1_000_000_000;

export const Language = StringEnum(['ar', 'en'], { title: 'Language' });
export type Language = Static<typeof Language>;

export const LocalizedText = Type.Object(
  { ar: Type.String(), en: Type.String() },
  { title: 'LocalizedText' },
);
export type LocalizedText = Static<typeof LocalizedText>;

// maxLength excludes the "urn:uuid:" prefix, which the format accepts.
export const Uuid = Type.String({ format: 'uuid', maxLength: 36 });
export const IdParams = Type.Object({ id: Uuid });

export const CalendarDate = Type.String({ format: 'date', maxLength: 10 });
export const CalendarMonth = Type.String({
  pattern: '^(19|20|21)\\d{2}-(0[1-9]|1[0-2])$',
  maxLength: 7,
});
export const Instant = Type.String({ format: 'date-time', maxLength: 35 });

export const AmountFils = Type.Integer({ minimum: 1, maximum: MAX_AMOUNT_FILS });
export const BalanceFils = Type.Integer({ minimum: 0, maximum: MAX_AMOUNT_FILS });

/** An agency's own identifier of a record. */
export const AgencyReference = Type.String({ minLength: 1, maxLength: 64 });

/** Increases with every change to an agency's record. */
export const RecordVersion = Type.Integer({ minimum: 0, maximum: 2 ** 31 - 1 });

/** A code or number as the user typed it, before normalization. */
export const TypedIdentifier = Type.String({ minLength: 1, maxLength: 64 });

export const NoContent = Type.Null({ description: 'No content' });
