import { useEffect, useEffectEvent } from 'react';
import { fetchPetition, fetchPetitionPage } from '@/api/petitions';
import { usePagedRecords } from './use-paged-records';
import { useRecord } from './use-record';
import { useMyConstituency } from './use-roster';
import { useIsOnline } from './use-sync';

/** Adds `openedDate`, and gives a closed petition its `closingDate`. Both are London's dates. */
function addLondonDates({ openedAtMs, closedAtMs, ...petition }, clock) {
  return {
    ...petition,
    openedDate: openedAtMs && clock.getLondonDate(openedAtMs),
    closingDate: closedAtMs ? clock.getLondonDate(closedAtMs) : petition.closingDate,
  };
}

/** Returns the result of usePagedRecords for a `state` of fetchPetitionPage. */
export function usePetitions(state) {
  return usePagedRecords({
    key: `petitions/${state}`,
    initialCursor: 1,
    fetchPage: async ({ http, clock }, { cursor, signal }) => {
      const { items, nextCursor } = await fetchPetitionPage(http, { state, page: cursor }, { signal });
      return { items: items.map((petition) => addLondonDates(petition, clock)), nextCursor };
    },
  });
}

/**
 * Returns the result of useRecord for a petition, plus `myCount`: the record's `constituency` if that is still the
 * user's, else null. The key omits the constituency, so that a new count overwrites the previous one in storage.
 */
export function usePetition(petitionId) {
  const onsCode = useMyConstituency()?.onsCode ?? null;
  const isOnline = useIsOnline();
  const query = useRecord({
    key: `petition/${petitionId}`,
    fetchRecord: async ({ http, clock }, { signal }) =>
      addLondonDates(await fetchPetition(http, petitionId, { onsCode, signal }), clock),
  });

  const isCountOutdated = query.status === 'ready' && (query.data.constituency?.onsCode ?? null) !== onsCode;
  const refresh = useEffectEvent(() => query.refresh());
  useEffect(() => {
    if (isCountOutdated && isOnline) refresh();
  }, [isCountOutdated, isOnline, onsCode, query.data]);

  return { ...query, myCount: isCountOutdated ? null : query.data?.constituency };
}
