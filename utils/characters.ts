const ARABIC_INDIC_ZERO = 0x0660;
const PERSIAN_ZERO = 0x06f0;

/** Converts digits to Latin, and removes invisible format characters and outer whitespace. */
export function normalizeCharacters(input: string): string {
  return input
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[٠-٩]/g, (digit) => String(digit.charCodeAt(0) - ARABIC_INDIC_ZERO))
    .replace(/[۰-۹]/g, (digit) => String(digit.charCodeAt(0) - PERSIAN_ZERO))
    .trim();
}

export function extractDigits(input: string): string {
  return normalizeCharacters(input).replace(/\D/g, '');
}

/** Keeps a number, plate or code left to right inside Arabic text. For display only. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Joins the parts of a subtitle, without those that are absent. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
