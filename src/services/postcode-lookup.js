import { fetchPostcodeArea } from '@/api/postcodes';

/**
 * Resolves to `{ outcome, constituencyId }` for a normalized `postcode`. `outcome` is 'found', 'unknown',
 * 'crownDependency' or 'unavailable'; constituencyId is null unless it is 'found'.
 */
export async function lookUpConstituency({ http, connectionStore, rosterStore }, postcode) {
  const area = connectionStore.getState().isOnline
    ? await fetchPostcodeArea(http, postcode).catch(() => null)
    : null;
  if (!area) return { outcome: 'unavailable', constituencyId: null };
  if (area.isCrownDependency) return { outcome: 'crownDependency', constituencyId: null };

  const constituency = rosterStore
    .getState()
    .roster.constituencies.find(({ onsCode }) => onsCode === area.onsCode);
  return { outcome: constituency ? 'found' : 'unknown', constituencyId: constituency?.id ?? null };
}
