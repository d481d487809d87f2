import MiniSearch from 'minisearch';
import type { Service } from '@/constants/services/service';
import { tokenizeSearchText } from './search-text';

const MAX_RESULT_COUNT = 20;

function getMaxEditDistance(term: string): number {
  if (term.length < 4) {
    return 0;
  }
  return term.length < 6 ? 1 : 2;
}

/** Indexes names and keywords in both languages, and returns the search function. */
export function createServiceSearch(services: Service[]): (query: string) => Service[] {
  const index = new MiniSearch({
    fields: ['name', 'keywords'],
    tokenize: tokenizeSearchText,
    searchOptions: { boost: { name: 3 }, prefix: true },
  });
  index.addAll(
    services.map(({ name, keywords }, serviceIndex) => ({
      id: serviceIndex,
      name: `${name.en} ${name.ar}`,
      keywords: `${keywords.en} ${keywords.ar}`,
    })),
  );

  return (query) => {
    const exactMatches = index.search(query, { combineWith: 'AND' });
    // Typos and extra words are tolerated only when needed, since both add unrelated results.
    const matches =
      exactMatches.length > 0
        ? exactMatches
        : index.search(query, { fuzzy: getMaxEditDistance, prefix: (term) => term.length >= 3 });
    return matches.slice(0, MAX_RESULT_COUNT).flatMap((match) => services[match.id] ?? []);
  };
}
