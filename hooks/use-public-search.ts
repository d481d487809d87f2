import { keepPreviousData } from '@tanstack/react-query';
import { PUBLIC_QUERY, TRANSIENT_QUERY } from '@/services/query-client';
import { useDebouncedValue } from './use-debounced-value';
import { useIsOnline } from './use-is-online';

interface PublicSearch {
  query: string;
  options: (typeof PUBLIC_QUERY | typeof TRANSIENT_QUERY) & {
    placeholderData?: typeof keepPreviousData;
  };
}

/** For a public list with a search field. Only the unfiltered list is stored on the phone. */
export function usePublicSearch(searchText: string): PublicSearch {
  const query = useDebouncedValue(searchText.trim());
  // Offline, the previous results would stay on screen as if they matched the new text.
  const placeholderData = useIsOnline() ? keepPreviousData : undefined;
  return {
    query,
    options: { ...(query === '' ? PUBLIC_QUERY : TRANSIENT_QUERY), placeholderData },
  };
}
