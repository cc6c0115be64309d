import { fetchCommonsDivision } from '@/api/commons-votes';
import { fetchLordsDivision } from '@/api/lords-votes';
import { addDaysToDate } from '@/lib/date';
import { getSnapshotDivision } from '@/store/snapshot-divisions';

// Parliament corrects the names in a division for some days after it.
const CORRECTION_DAY_COUNT = 7;

const FETCHERS_BY_HOUSE = { commons: fetchCommonsDivision, lords: fetchLordsDivision };

/** The record cache's key. Ids overlap between the Houses. */
export const getDivisionKey = ({ house, id }) => `division/${house}/${id}`;

export function fetchDivision({ http }, { house, id }, options) {
  return FETCHERS_BY_HOUSE[house](http, id, options);
}

/** Returns whether a saved record was fetched today, or after the corrections to it had ended. */
export function isSavedCopyCurrent({ value, savedAtMs }, clock) {
  const savedDate = clock.getLondonDate(savedAtMs);
  return savedDate === clock.getToday() || savedDate > addDaysToDate(value.date, CORRECTION_DAY_COUNT);
}

/** Returns whether `reference` is an official summary whose figures differ from those of `division`. */
function hasDifferentCounts(reference, division) {
  if (reference.ayeCount === undefined || reference.isProvisional) return false;
  return reference.ayeCount !== division.ayeCount || reference.noCount !== division.noCount;
}

/**
 * Resolves to the division for `reference`, which is `{ house, id }` or a summary: the saved copy while it is
 * current, else the fetched one, which it saves. Offline or after a failed request it uses any saved or bundled
 * copy, and rejects only when there is none.
 */
export async function loadDivision(runtime, reference, options) {
  const { clock, connectionStore, recordCache } = runtime;
  const key = getDivisionKey(reference);
  const saved = await recordCache.read(key);
  if (saved && isSavedCopyCurrent(saved, clock) && !hasDifferentCounts(reference, saved.value))
    return saved.value;

  const localCopy = saved?.value ?? getSnapshotDivision(reference);
  if (localCopy && !connectionStore.getState().isOnline) return localCopy;
  try {
    const division = await fetchDivision(runtime, reference, options);
    await recordCache.write(key, division);
    return division;
  } catch (error) {
    if (localCopy) return localCopy;
    throw error;
  }
}
