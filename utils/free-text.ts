/** The limits of the API's FreeText schema. A unit test compares the two. */
export const FREE_TEXT_LIMITS = { minLength: 10, maxLength: 1000 };

/** Counts as the server does: code points, without outer whitespace. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}
