import type { LocalizedText } from '@/types/api';
import { tokenizeSearchText } from './search-text';

/** Whether each word of `query` occurs in `name`, in either language. */
export function matchesName(name: LocalizedText, query: string): boolean {
  const searchText = tokenizeSearchText(`${name.ar} ${name.en}`).join(' ');
  return tokenizeSearchText(query).every((word) => searchText.includes(word));
}
