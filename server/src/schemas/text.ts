import { Type } from 'typebox';

const ShortText = Type.String({ maxLength: 200 });

/** Bilingual text from an agency that fits a pair of VARCHAR(200) columns. */
export const StoredText = Type.Object({ ar: ShortText, en: ShortText });

export const SearchText = Type.String({ maxLength: 100 });
