import { ApiError } from '@/api/api-error';
import { COMMONS_VOTES_PAGE_SIZE, fetchCommonsDivisionPage } from '@/api/commons-votes';
import { fetchLordsDivisionPage, LORDS_VOTES_PAGE_SIZE } from '@/api/lords-votes';
import { deduplicateByKey } from '@/lib/collections';
import { addDaysToDate } from '@/lib/date';
import { compareDivisions, getDivisionSummary } from '@/lib/division';
import { getDivisionKey } from './division-loader';
import { buildSavedList } from './saved-records';

const SYNC_DAY_COUNT = 30;
// The recorded maximum is 57 divisions in a month. The limit ends the loop if the service ignores `skip`.
const MAX_SYNC_ITEM_COUNT = 200;

export const getRecentDivisionsKey = (house) => `divisions/${house}`;

// A Lords search row is the whole division, so saving it lets that division open offline with no further request.
async function fetchAndSaveLordsPage({ http, recordCache }, filters, options) {
  const divisions = await fetchLordsDivisionPage(http, filters, options);
  divisions.forEach((division) => recordCache.write(getDivisionKey(division), division));
  return divisions.map(getDivisionSummary);
}

const PAGE_SOURCES = {
  commons: {
    pageSize: COMMONS_VOTES_PAGE_SIZE,
    fetchSummaries: ({ http }, filters, options) => fetchCommonsDivisionPage(http, filters, options),
  },
  lords: { pageSize: LORDS_VOTES_PAGE_SIZE, fetchSummaries: fetchAndSaveLordsPage },
};

/** Resolves to `{ items, nextCursor }`: the summaries of `house` from the offset `cursor`, newest first. */
export async function fetchRecentDivisionPage(runtime, { house, searchTerm, cursor, signal }) {
  const { pageSize, fetchSummaries } = PAGE_SOURCES[house];
  const items = await fetchSummaries(runtime, { searchTerm, skip: cursor }, { signal });
  // Each House has years of divisions, so this response is a fault and must not replace the saved list.
  if (items.length === 0 && cursor === 0 && !searchTerm) {
    throw new ApiError(`Unfiltered divisions search for house=${house} returned 0 rows`, {
      kind: 'malformed',
    });
  }
  return {
    items: items.sort(compareDivisions),
    nextCursor: items.length < pageSize ? null : cursor + pageSize,
  };
}

/** Refreshes the saved list of Commons divisions to at least 30 days back, and keeps its older rows. */
export async function syncRecentDivisions(runtime) {
  const startDate = addDaysToDate(runtime.clock.getToday(), -SYNC_DAY_COUNT);
  const items = [];
  let cursor = 0;
  do {
    const page = await fetchRecentDivisionPage(runtime, { house: 'commons', cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null && cursor < MAX_SYNC_ITEM_COUNT && items[items.length - 1].date >= startDate);

  const key = getRecentDivisionsKey('commons');
  const savedItems = (await runtime.recordCache.read(key))?.value.items ?? [];
  // Saved rows continue the list only from a row that both lists share; otherwise divisions would be missing between.
  const joinIndex = savedItems.findIndex(({ id }) => id === items[items.length - 1].id);
  const olderItems = joinIndex === -1 ? [] : savedItems.slice(joinIndex + 1);
  await runtime.recordCache.write(
    key,
    buildSavedList(deduplicateByKey([...items, ...olderItems]), cursor !== null),
  );
}
