import { fetchCommonsDivision } from '@/api/commons-votes';
import { fetchLordsDivision } from '@/api/lords-votes';
import { HOUR_MS } from '@/constants/time';
import { addDaysToDate } from '@/lib/date';
import { getSnapshotDivision } from '@/store/snapshot-divisions';

// Parliament corrects the names in a division for some days after it.
const CORRECTION_DAY_COUNT = 7;
const RECHECK_INTERVAL_MS = 6 * HOUR_MS;

const FETCHERS_BY_HOUSE = { commons: fetchCommonsDivision, lords: fetchLordsDivision };

/** The record cache's key. Ids overlap between the Houses. */
export const getDivisionKey = ({ house, id }) => `division/${house}/${id}`;

export function fetchDivision({ http }, { house, id }, options) {
  return FETCHERS_BY_HOUSE[house](http, id, options);
}

function isSavedCopyCurrent({ value, savedAtMs }, clock) {
  const isFinal = clock.getLondonDate(savedAtMs) > addDaysToDate(value.date, CORRECTION_DAY_COUNT);
  return isFinal || clock.getNowMs() - savedAtMs < RECHECK_INTERVAL_MS;
}

/**
 * Resolves to the division `{ house, id }`: the saved copy while it is current, else the fetched one, which it
 * saves. Offline or after a failed request it uses any saved or bundled copy, and rejects only when there is none.
 */
export async function loadDivision(runtime, reference, options) {
  const { clock, connectionStore, recordCache } = runtime;
  const key = getDivisionKey(reference);
  const saved = await recordCache.read(key);
  if (saved && isSavedCopyCurrent(saved, clock)) return saved.value;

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
