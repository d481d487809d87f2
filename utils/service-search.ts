import MiniSearch, { type SearchOptions } from 'minisearch';
import type { Service } from '@/constants/services/service';
import { tokenizeSearchText } from './search-text';

const MAX_RESULT_COUNT = 20;

/** These occur in service names, and would outweigh the keywords of a longer query. */
const STOP_WORDS = ['a', 'and', 'my', 'to', 'عن'];

/** The article after "and", "by" or "for", and before the first typed letter of a word. */
const REMAINING_ARTICLE_PATTERN = /^(وال|بال|لل)(?=..)|^ال(?=.$)/;

function tokenizeServiceText(text: string): string[] {
  return tokenizeSearchText(text).map((word) => word.replace(REMAINING_ARTICLE_PATTERN, ''));
}

function getMaxEditDistance(term: string): number {
  if (term.length < 4) {
    return 0;
  }
  return term.length < 6 ? 1 : 2;
}

const TOLERANT_SEARCH_OPTIONS: SearchOptions = {
  fuzzy: getMaxEditDistance,
  prefix: (term) => term.length >= 3,
  processTerm: (term) => (STOP_WORDS.includes(term) ? null : term),
};

/** Indexes names and keywords in both languages, and returns the search function. */
export function createServiceSearch(services: Service[]): (query: string) => Service[] {
  const index = new MiniSearch({
    fields: ['name', 'keywords'],
    tokenize: tokenizeServiceText,
    searchOptions: {
      boost: { name: 3 },
      prefix: true,
      // An exact keyword must outrank a similar word in a name, which counts three times.
      weights: { fuzzy: 0.15, prefix: 0.15 },
    },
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
      exactMatches.length > 0 ? exactMatches : index.search(query, TOLERANT_SEARCH_OPTIONS);
    return matches.slice(0, MAX_RESULT_COUNT).flatMap((match) => services[match.id] ?? []);
  };
}
