import { normalizeSearchText } from '../../src/input/search-text.js';
import type { LocalizedText } from '../../src/schemas/common.js';

/** Whether each word of `query` occurs in one of `texts`, in either language. */
export function matchesSearchQuery(query: string, texts: LocalizedText[]): boolean {
  const searchText = normalizeSearchText(texts.flatMap(({ ar, en }) => [ar, en]).join(' '));
  return normalizeSearchText(query.replace(/[,،]/g, ' '))
    .split(' ')
    .every((word) => searchText.includes(word));
}
