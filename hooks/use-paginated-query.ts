import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { getResponseBody } from '@/services/api-client';

interface Page {
  items: unknown[];
  nextCursor: string | null;
}

interface PaginatedQueryOptions<ResponsePage> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<{ data?: ResponsePage }>;
  enabled?: boolean;
  meta?: QueryMeta;
  gcTime?: number;
}

function mergePages<ResponsePage extends Page>({
  pages,
}: InfiniteData<ResponsePage>): ResponsePage {
  return pages.reduce((merged, page) => ({ ...page, items: [...merged.items, ...page.items] }));
}

/** Reads a list that has `nextCursor`. `data.items` holds the items of every loaded page. */
export function usePaginatedQuery<ResponsePage extends Page>({
  fetchPage,
  ...options
}: PaginatedQueryOptions<ResponsePage>): UseInfiniteQueryResult<ResponsePage> {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) => getResponseBody(fetchPage(pageParam ?? undefined, signal)),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: mergePages<ResponsePage>,
  });
}
