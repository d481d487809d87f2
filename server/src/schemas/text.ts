import { Type } from 'typebox';

const ShortText = Type.String({ maxLength: 200 });

/** Bilingual text from an agency that is short enough to store, or to quote in a notification. */
export const ShortLocalizedText = Type.Object({ ar: ShortText, en: ShortText });

export const SearchText = Type.String({ maxLength: 100 });
