import { useQuery } from '@tanstack/react-query';
import { isNotFoundError } from '@/api/api-error';
import { getRecordQueryKey, getSavedRecordQueryKey } from '@/services/saved-records';
import { useRuntime } from './use-runtime';
import { getStaleNotice, useIsOnline } from './use-sync';

/** Returns `{ record, isLoading }` for the record cache's entry `key`. It follows writes and sends no request. */
export function useSavedRecord(key, { isEnabled = true } = {}) {
  const { recordCache } = useRuntime();
  const { data, isLoading } = useQuery({
    queryKey: getSavedRecordQueryKey(key),
    queryFn: () => recordCache.read(key),
    staleTime: Infinity,
    enabled: isEnabled,
  });
  return { record: data ?? null, isLoading };
}

function getStatus({ hasData, isReadingSaved, isOnline, request }) {
  if (hasData) return 'ready';
  if (isReadingSaved) return 'loading';
  if (!isOnline) return 'offline';
  if (!request.isError || request.isFetching) return 'loading';
  return isNotFoundError(request.error) ? 'notFound' : 'error';
}

/** Combines a request, whose data is `fetched` (`{ value, savedAtMs }`), with the saved and the bundled copy. */
export function useRecordState({ request, fetched, saved, bundled, hasRefreshFailed }) {
  const { clock } = useRuntime();
  const isOnline = useIsOnline();

  const copies = [fetched, saved.record].filter(Boolean);
  const [newest] = copies.sort((first, second) => second.savedAtMs - first.savedAtMs);
  const downloaded = newest && { value: newest.value, asOf: clock.getLondonDate(newest.savedAtMs) };
  const isBundledNewer =
    bundled && !fetched && !saved.isLoading && (!downloaded || bundled.asOf > downloaded.asOf);
  const copy = isBundledNewer ? bundled : downloaded;

  return {
    status: getStatus({ hasData: Boolean(copy), isReadingSaved: saved.isLoading, isOnline, request }),
    data: copy?.value,
    isFetched: Boolean(fetched),
    asOf: copy?.asOf ?? null,
    notice: copy ? getStaleNotice(isOnline, hasRefreshFailed) : null,
    errorKind: request.error?.kind ?? null,
    refresh: async () => {
      if (isOnline) await request.refetch();
    },
  };
}

/**
 * Loads one record: the saved copy at once, then the fetched one, which it saves.
 *
 * - `key`: a string that contains every input of `fetchRecord`, such as 'bill/3774'.
 * - `fetchRecord(runtime, { signal })` resolves to a JSON value.
 * - `bundled`: optional `{ value, asOf }` from the snapshot, used when it is newer than the saved copy.
 * - `isStored`: false keeps the key and the value out of storage.
 * - `isEnabled`: false sends no request.
 *
 * Returns `{ status, data, asOf, notice, errorKind, refresh }`, which RecordView renders. `status` is 'loading',
 * 'ready', 'offline', 'notFound' or 'error'; `notice` is 'offline' or 'failed' when `data` may be outdated.
 */
export function useRecord({ key, fetchRecord, bundled = null, isStored = true, isEnabled = true }) {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const saved = useSavedRecord(key, { isEnabled: isStored });
  const request = useQuery({
    queryKey: getRecordQueryKey(key),
    queryFn: async ({ signal }) => {
      const value = await fetchRecord(runtime, { signal });
      if (isStored) runtime.recordCache.write(key, value);
      return { value, savedAtMs: runtime.clock.getNowMs() };
    },
    enabled: isEnabled && isOnline,
  });

  return useRecordState({
    request,
    fetched: request.data,
    saved,
    bundled,
    hasRefreshFailed: request.isError,
  });
}
