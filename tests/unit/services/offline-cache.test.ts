import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';
import { OfflineCache } from '@/services/offline-cache';
import { createQueryClient, TRANSIENT_QUERY } from '@/services/query-client';
import { CACHE_STORAGE_KEY } from '@/storage/cache-persister';

const RECEIPT_COUNT = 120;
/** 12 KB in UTF-8, at three bytes a character. */
const RESPONSE_BODY = '€'.repeat(4000);

let queryClient: QueryClient;
let offlineCache: OfflineCache;

async function startCache() {
  queryClient = createQueryClient();
  offlineCache = new OfflineCache(queryClient);
  await offlineCache.restoreCache('user-1');
}

async function restartCache() {
  await jest.runOnlyPendingTimersAsync();
  offlineCache.stopSaving();
  await startCache();
}

function getReceiptKey(index: number) {
  return ['get', '/payments/{id}', index];
}

/** A higher index is newer. */
function exceedSizeLimit(getQueryKey = getReceiptKey) {
  for (let index = 1; index <= RECEIPT_COUNT; index += 1) {
    queryClient.setQueryData(getQueryKey(index), RESPONSE_BODY, { updatedAt: 1000 + index });
  }
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  await startCache();
});

afterEach(() => {
  offlineCache.stopSaving();
  jest.useRealTimers();
});

it('stores less than 1 MB', async () => {
  exceedSizeLimit();

  await restartCache();

  expect(Buffer.byteLength(await AsyncStorage.getItem(CACHE_STORAGE_KEY))).toBeLessThan(1_000_000);
});

it('drops the oldest queries from a full cache', async () => {
  exceedSizeLimit();

  await restartCache();

  expect(queryClient.getQueryData(getReceiptKey(1))).toBeUndefined();
  expect(queryClient.getQueryData(getReceiptKey(RECEIPT_COUNT))).toBeDefined();
});

it.each(['/home', '/bills', '/visas', '/tenancy-contracts', '/deadlines', '/prayer-times'])(
  'keeps %s in a full cache although it is the oldest and largest query',
  async (path) => {
    queryClient.setQueryData(['get', path], RESPONSE_BODY.repeat(2), { updatedAt: 1 });
    exceedSizeLimit();

    await restartCache();

    expect(queryClient.getQueryData(['get', path])).toBeDefined();
  },
);

it('keeps bills when prayer times alone fill the cache', async () => {
  queryClient.setQueryData(['get', '/bills'], RESPONSE_BODY.repeat(2), { updatedAt: 1 });
  exceedSizeLimit((index) => ['get', '/prayer-times', index]);

  await restartCache();

  expect(queryClient.getQueryData(['get', '/bills'])).toBeDefined();
});

it('keeps older queries when a newer one alone exceeds the limit', async () => {
  queryClient.setQueryData(getReceiptKey(1), RESPONSE_BODY, { updatedAt: 1 });
  queryClient.setQueryData(getReceiptKey(2), RESPONSE_BODY.repeat(100), { updatedAt: 2 });

  await restartCache();

  expect(queryClient.getQueryData(getReceiptKey(1))).toBeDefined();
});

it('restores only the first page of a list', async () => {
  await queryClient.fetchInfiniteQuery({
    queryKey: ['notifications'],
    queryFn: ({ pageParam }) => `page ${pageParam}`,
    initialPageParam: 1,
    getNextPageParam: (_page, pages) => pages.length + 1,
    pages: 3,
  });

  await restartCache();

  expect(queryClient.getQueryData(['notifications'])).toEqual({
    pages: ['page 1'],
    pageParams: [1],
  });
});

it('writes nothing when only a transient query changes', async () => {
  await queryClient.fetchQuery({ ...TRANSIENT_QUERY, queryKey: ['search'], queryFn: () => [] });

  await restartCache();

  expect(await AsyncStorage.getItem(CACHE_STORAGE_KEY)).toBeNull();
});
