import { useQueries, useQuery } from '@tanstack/react-query';
import { countMemberVotes } from '@/lib/digest-figures';
import { getDisplayedVote } from '@/lib/division';
import { getNonVotingReason } from '@/lib/non-voting-reason';
import { listHouseDivisions } from '@/lib/weekly-digest';
import { getDivisionKey, loadDivision } from '@/services/division-loader';
import { getSavedRecordQueryKey } from '@/services/saved-records';
import { getSnapshotDivision } from '@/store/snapshot-divisions';
import { useMyMp } from './use-roster';
import { useRuntime } from './use-runtime';
import { useIsOnline } from './use-sync';

function getStatus({ isComplete, isReadingSaved, isOnline, request }) {
  if (isComplete) return 'ready';
  if (isReadingSaved || request.isFetching) return 'loading';
  return isOnline ? 'error' : 'offline';
}

/**
 * Returns `{ status, rows, counts, nonVotingReason, retry }` for my MP in the Commons divisions of `digest`. The votes
 * are read from whole divisions, so no request names the MP. `rows` holds `{ division, vote }` for each loaded
 * division. `counts` is the result of countMemberVotes; it is null until all are loaded, and with a nonVotingReason.
 */
export function useMyMpVotes(digest) {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const myMp = useMyMp();
  const summaries = myMp ? listHouseDivisions(digest, 'commons') : [];

  const savedQueries = useQueries({
    queries: summaries.map(getDivisionKey).map((key) => ({
      queryKey: getSavedRecordQueryKey(key),
      queryFn: () => runtime.recordCache.read(key),
      staleTime: Infinity,
    })),
  });
  const request = useQuery({
    queryKey: ['digest-divisions', digest.weekStart, digest.generatedAtMs],
    queryFn: ({ signal }) =>
      Promise.all(summaries.map((summary) => loadDivision(runtime, summary, { signal }).catch(() => null))),
    // A bundled digest's divisions are bundled with it.
    enabled: summaries.length > 0 && isOnline && digest.source === 'fetched',
    staleTime: 0,
  });

  const isReadingSaved = savedQueries.some(({ isLoading }) => isLoading);
  const rows = summaries.flatMap((summary, index) => {
    const division =
      savedQueries[index].data?.value ??
      request.data?.[index] ??
      (!isReadingSaved && getSnapshotDivision(summary));
    return division ? { division: summary, vote: getDisplayedVote(division, myMp) } : [];
  });
  const isComplete = rows.length === summaries.length;
  const counts = myMp && isComplete ? countMemberVotes(rows.map(({ vote }) => vote)) : null;
  const nonVotingReason = counts?.votedCount === 0 ? getNonVotingReason(myMp) : null;

  return {
    status: getStatus({ isComplete, isReadingSaved, isOnline, request }),
    rows,
    counts: nonVotingReason ? null : counts,
    nonVotingReason,
    retry: () => request.refetch(),
  };
}
