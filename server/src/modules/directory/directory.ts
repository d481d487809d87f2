import { DEFAULT_PAGE_LIMIT } from '../../database/pagination.js';
import { ApiError } from '../../errors/api-error.js';
import { normalizeSearchText } from '../../input/search-text.js';
import type { Language, LocalizedText } from '../../schemas/common.js';
import type { DirectoryOption, DirectoryPage, DirectoryQuery } from './schemas.js';

export const DIRECTORY_TTL_SECONDS = 3600;

/** The entries in each language's alphabetical order, with their normalized text. */
type SearchIndex<Entry> = Record<Language, { entry: Entry; searchText: string }[]>;

export interface SearchCriteria<Entry> {
  matchesFilters: (entry: Entry) => boolean;
  /** Lowest first. Entries with equal values stay in alphabetical order. */
  getSortValue: (entry: Entry) => number;
}

/** A filter that the request omits matches every entry. */
export function matchesFilter<Value>(filterValue: Value | undefined, values: Value[]): boolean {
  return filterValue === undefined || values.includes(filterValue);
}

export function listDistinctOptions(options: DirectoryOption[]): DirectoryOption[] {
  return [...new Map(options.map((option) => [option.id, option])).values()];
}

/** `cursor` is the id of the previous page's last entry. */
function slicePage<Entry extends DirectoryOption>(
  entries: Entry[],
  { cursor, limit = DEFAULT_PAGE_LIMIT }: DirectoryQuery,
): DirectoryPage<Entry> {
  const cursorIndex = entries.findIndex((entry) => entry.id === cursor);
  if (cursor !== undefined && cursorIndex === -1) {
    throw new ApiError('validation_failed', `cursor ${cursor} is not a result of this query`);
  }
  const items = entries.slice(cursorIndex + 1, cursorIndex + 1 + limit);
  const lastItem = items.at(-1);
  const nextCursor = lastItem && lastItem !== entries.at(-1) ? lastItem.id : null;
  return { items, nextCursor, totalCount: entries.length };
}

/** Searches an agency's register in memory, so that no search costs a gateway call. */
export class Directory<Entry extends DirectoryOption> {
  // A cached response keeps its identity, so its index is built once and released with it.
  private readonly indexByEntries = new WeakMap<Entry[], SearchIndex<Entry>>();

  constructor(
    private readonly loadRegister: (request: object) => Promise<{ items: Entry[] }>,
    private readonly listSearchTexts: (entry: Entry) => LocalizedText[],
  ) {}

  async listEntries(): Promise<Entry[]> {
    return (await this.loadRegister({})).items;
  }

  async getEntry(id: string): Promise<Entry> {
    const entry = (await this.listEntries()).find((candidate) => candidate.id === id);
    if (!entry) {
      throw new ApiError('not_found', `The directory has no entry ${id}`);
    }
    return entry;
  }

  async searchEntries(
    query: DirectoryQuery,
    { matchesFilters, getSortValue }: SearchCriteria<Entry>,
  ): Promise<DirectoryPage<Entry>> {
    const index = this.getIndex(await this.listEntries());
    const words = normalizeSearchText(query.search ?? '').split(/[ ,،]/);
    const matches = index[query.language ?? 'en']
      .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
      .map(({ entry }) => entry)
      .filter(matchesFilters)
      .sort((first, second) => getSortValue(first) - getSortValue(second));
    return slicePage(matches, query);
  }

  private getIndex(entries: Entry[]): SearchIndex<Entry> {
    const index = this.indexByEntries.get(entries) ?? this.buildIndex(entries);
    this.indexByEntries.set(entries, index);
    return index;
  }

  private buildIndex(entries: Entry[]): SearchIndex<Entry> {
    const rows = entries.map((entry) => {
      const texts = this.listSearchTexts(entry).flatMap(({ ar, en }) => [ar, en]);
      return { entry, searchText: normalizeSearchText(texts.join(' ')) };
    });
    function sortByName(language: Language): typeof rows {
      const { compare } = new Intl.Collator(language);
      return rows.toSorted((first, second) =>
        compare(first.entry.name[language], second.entry.name[language]),
      );
    }
    return { ar: sortByName('ar'), en: sortByName('en') };
  }
}
