import { Type } from 'typebox';

/** A LocalizedText from the gateway that fits a pair of VARCHAR(200) columns. */
export const StoredText = Type.Object({
  ar: Type.String({ maxLength: 200 }),
  en: Type.String({ maxLength: 200 }),
});
