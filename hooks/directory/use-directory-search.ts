import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { TRANSIENT_QUERY } from '@/services/query-client';
import type { DirectoryControl, DirectorySort, FilterOption } from '@/types/directory';
import { useDebouncedValue } from '../use-debounced-value';
import { useLocale } from '../use-locale';
import { usePaginatedQuery } from '../use-paginated-query';

interface DirectoryPage<Entry> {
  items: Entry[];
  nextCursor: string | null;
  totalCount: number;
}

interface DirectorySearchOptions<Query extends { sort?: DirectorySort }, Entry> {
  cacheName: string;
  initialQuery: Query;
  sorts: NonNullable<Query['sort']>[];
  fetchPage: (query: Query, signal: AbortSignal) => Promise<{ data?: DirectoryPage<Entry> }>;
}

/** The state that DirectoryScreen renders. */
export interface DirectorySearch<Entry> {
  searchText: string;
  setSearchText: (text: string) => void;
  sort: DirectoryControl;
  filters: DirectoryControl[];
  resultsQuery: UseInfiniteQueryResult<DirectoryPage<Entry>>;
}

/** Returns the control that sets one parameter of the query. */
export type BindParameter<Query> = <Name extends keyof Query>(
  name: Name,
  label: string,
  options: FilterOption<Query[Name]>[],
) => DirectoryControl;

interface DirectorySearchState<Query, Entry> extends Omit<DirectorySearch<Entry>, 'filters'> {
  query: Query;
  bindParameter: BindParameter<Query>;
}

export function useDirectorySearch<Query extends { sort?: DirectorySort }, Entry>({
  cacheName,
  initialQuery,
  sorts,
  fetchPage,
}: DirectorySearchOptions<Query, Entry>): DirectorySearchState<Query, Entry> {
  const { t, language } = useLocale();
  const [searchText, setSearchText] = useState('');
  const [query, setQuery] = useState(initialQuery);
  const search = useDebouncedValue(searchText.trim());

  const resultsQuery = usePaginatedQuery({
    ...TRANSIENT_QUERY,
    queryKey: [cacheName, query, search, language],
    fetchPage: (cursor, signal) => fetchPage({ ...query, search, language, cursor }, signal),
  });

  const bindParameter: BindParameter<Query> = (name, label, options) => ({
    label,
    options: options.map((option) => ({ ...option, value: String(option.value) })),
    value: String(query[name] ?? ''),
    onChange: (text) => {
      const value = options.find((option) => String(option.value) === text)?.value;
      setQuery((currentQuery) => ({ ...currentQuery, [name]: value }));
    },
  });

  const sortLabels: Record<DirectorySort, string> = t('directory.sorts', { returnObjects: true });
  const sortOptions = sorts.map((value) => ({ value, label: sortLabels[value] }));
  const sort = bindParameter('sort', t('directory.sortBy'), sortOptions);

  return { searchText, setSearchText, sort, resultsQuery, query, bindParameter };
}
