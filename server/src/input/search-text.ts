import type { LocalizedText } from '../schemas/common.js';
import { normalizeCharacters } from './characters.js';

/**
 * Folds case, diacritics, tatweel, Arabic letter variants, hyphens and the Arabic article.
 * Apply it to both the stored text and the query; no MySQL collation folds all of these.
 */
export function normalizeSearchText(input: string): string {
  return normalizeCharacters(input)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\p{M}ـ]/gu, '')
    .replaceAll('ة', 'ه')
    .replaceAll('ى', 'ي')
    .split(/[\s\p{Pd}]+/u)
    .map((word) => word.replace(/^ال(?=..)/, ''))
    .join(' ')
    .trim();
}

/** Whether each word of `query` occurs in one of `texts`, in either language. */
export function matchesSearchQuery(query: string, texts: LocalizedText[]): boolean {
  const searchText = normalizeSearchText(texts.flatMap(({ ar, en }) => [ar, en]).join(' '));
  return normalizeSearchText(query.replace(/[,،]/g, ' '))
    .split(' ')
    .every((word) => searchText.includes(word));
}
