import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { deduplicateByKey } from '@/lib/collections';
import { buildSavedList, getPagesQueryKey } from '@/services/saved-records';
import { useRecordState, useSavedRecord } from './use-record';
import { useRuntime } from './use-runtime';
import { useIsOnline } from './use-sync';

const getDefaultItemKey = (item) => item.id;

function getNextPageStatus({ hasMore, isOnline, request }) {
  if (!hasMore) return 'complete';
  if (!isOnline) return 'offline';
  return request.isError && !request.isFetching ? 'error' : 'loading';
}

/**
 * Loads a list one page at a time, like useRecord. The loaded items are saved as one record under `key`.
 *
 * - `fetchPage(runtime, { cursor, signal })` resolves to `{ items, nextCursor, totalCount? }`. The first cursor is
 *   `initialCursor`, and nextCursor is null on the last page.
 * - `bundled`: optional `{ value: items, asOf }` from the snapshot.
 * - `getItemKey(item)` removes the duplicates that appear when the list shifts between pages. It must be stable.
 *
 * Returns the fields of useRecord, with the items as `data`, plus `{ totalCount, nextPageStatus, loadNextPage,
 * retryNextPage, getItemKey }`, which PagedList renders. A failed later page keeps the earlier ones.
 */
export function usePagedRecords({
  key,
  fetchPage,
  initialCursor = 0,
  getItemKey = getDefaultItemKey,
  bundled = null,
  isStored = true,
  isEnabled = true,
}) {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const saved = useSavedRecord(key, { isEnabled: isStored });
  const request = useInfiniteQuery({
    queryKey: getPagesQueryKey(key),
    queryFn: async ({ pageParam, signal }) => ({
      ...(await fetchPage(runtime, { cursor: pageParam, signal })),
      fetchedAtMs: runtime.clock.getNowMs(),
    }),
    initialPageParam: initialCursor,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isEnabled && isOnline,
    // Refetching an infinite query requests every loaded page again, so a closed list restarts from its first page.
    gcTime: 0,
  });

  const pages = request.data?.pages;
  const { hasNextPage } = request;
  const fetched = useMemo(() => {
    if (!pages) return null;
    const items = deduplicateByKey(
      pages.flatMap((page) => page.items),
      getItemKey,
    );
    return { value: { items, hasMore: hasNextPage }, savedAtMs: pages[0].fetchedAtMs };
  }, [pages, hasNextPage, getItemKey]);

  useEffect(() => {
    if (fetched && isStored)
      runtime.recordCache.write(key, buildSavedList(fetched.value.items, fetched.value.hasMore));
  }, [runtime, key, fetched, isStored]);

  const state = useRecordState({
    request,
    fetched,
    // Fetched pages take precedence: the saved copy may be truncated, and it has no cursor to continue from.
    saved: fetched ? { record: null, isLoading: false } : saved,
    bundled: bundled && { value: { items: bundled.value, hasMore: true }, asOf: bundled.asOf },
    hasRefreshFailed: request.isError && !request.isFetchNextPageError,
  });

  return {
    ...state,
    // A list always exists, so a 404 is a service fault that can be retried.
    status: state.status === 'notFound' ? 'error' : state.status,
    data: state.data?.items,
    totalCount: pages?.[0].totalCount ?? null,
    getItemKey,
    nextPageStatus: getNextPageStatus({ hasMore: state.data?.hasMore, isOnline, request }),
    loadNextPage: () => {
      if (isOnline && hasNextPage && !request.isFetching && !request.isError) request.fetchNextPage();
    },
    retryNextPage: () => (request.isFetchNextPageError ? request.fetchNextPage() : request.refetch()),
  };
}
