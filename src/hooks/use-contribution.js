import { useRouter } from 'expo-router';
import { fetchContribution } from '@/api/hansard';
import { getContributionKey, getContributionPath } from '@/lib/contribution';
import { getRecordQueryKey } from '@/services/saved-records';
import { useRecord } from './use-record';
import { useRuntime } from './use-runtime';

/** Returns the result of useRecord for `reference`, which is `{ debateId, id }`. */
export function useContribution(reference) {
  return useRecord({
    key: getContributionKey(reference),
    fetchRecord: ({ http }, options) => fetchContribution(http, reference, options),
  });
}

/** Returns `openContribution(contribution)`, which shows a listed contribution with no request, and saves it. */
export function useOpenContribution() {
  const { clock, queryClient, recordCache } = useRuntime();
  const router = useRouter();

  return (contribution) => {
    const key = getContributionKey(contribution);
    queryClient.setQueryData(getRecordQueryKey(key), { value: contribution, savedAtMs: clock.getNowMs() });
    recordCache.write(key, contribution);
    router.navigate(getContributionPath(contribution));
  };
}
