import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { getWeekStart } from '@/lib/week';
import { hasActivity } from '@/lib/weekly-digest';
import { isDigestFinal, refreshDigest } from '@/services/digest-sync';
import { useToday } from './use-device';
import { useRuntime } from './use-runtime';
import { getStaleNotice, useIsOnline, useSync } from './use-sync';

/** Returns every bundled or saved digest, newest first. */
export function useDigests() {
  return useStore(useRuntime().digestStore, (state) => state.digests);
}

export function useCurrentWeekStart() {
  return getWeekStart(useToday());
}

/**
 * Returns `{ data, inactiveDigest, notice, asOf, refresh }`, and sends no request: the sync updates it.
 * `data` is the newest digest with activity. `inactiveDigest` is the current week's if it has none, else null.
 */
export function useNewestDigest() {
  const digests = useDigests();
  const currentWeekStart = useCurrentWeekStart();
  const { notice, syncNow } = useSync();

  const digest = digests.find(hasActivity) ?? digests[0];
  const inactiveDigest =
    digests.find((other) => other.weekStart === currentWeekStart && !hasActivity(other)) ?? null;
  return { data: digest, inactiveDigest, notice, asOf: (inactiveDigest ?? digest).asOf, refresh: syncNow };
}

function getStatus({ digest, isOnline, request }) {
  if (digest) return 'ready';
  if (!isOnline) return 'offline';
  return request.isError && !request.isFetching ? 'error' : 'loading';
}

/**
 * Returns the fields of useRecord for the digest of `weekStart`. It is fetched unless it is final or was fetched
 * today. A null weekStart sends no request.
 */
export function useWeekDigest(weekStart) {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const today = useToday();
  const digest = useDigests().find((other) => other.weekStart === weekStart);
  const isUpToDate =
    digest !== undefined &&
    (isDigestFinal(digest) ||
      (digest.source === 'fetched' && digest.asOf === today && digest.failedSources.length === 0));

  const request = useQuery({
    queryKey: ['digest', weekStart],
    queryFn: () => refreshDigest(runtime, weekStart),
    enabled: weekStart !== null && isOnline && !isUpToDate,
    // The store holds the data, and may have evicted a week that this query fetched.
    gcTime: 0,
  });

  return {
    status: getStatus({ digest, isOnline, request }),
    data: digest,
    asOf: digest?.asOf ?? null,
    notice: digest ? getStaleNotice(isOnline, request.isError) : null,
    errorKind: request.error?.kind ?? null,
    refresh: async () => {
      if (isOnline) await request.refetch();
    },
  };
}
