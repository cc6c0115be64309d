import { fetchNonSittingPeriods } from '@/api/sitting-calendar';
import {
  fetchRecentPetitionOutcomes,
  fetchWeekBillSittings,
  fetchWeekDivisionCount,
  fetchWeekDivisions,
} from '@/api/week-records';
import { getDivisionSummary } from '@/lib/division';
import { getWeekEnd } from '@/lib/week';
import { getDivisionKey } from './division-loader';

/** Resolves to the record `key` if it was saved today, else to the result of `fetchValue()`, which it saves. */
async function loadOncePerDay({ clock, recordCache }, key, fetchValue) {
  const saved = await recordCache.read(key);
  if (saved && clock.getLondonDate(saved.savedAtMs) === clock.getToday()) return saved.value;
  const value = await fetchValue();
  await recordCache.write(key, value);
  return value;
}

/** A row is about 1 kB, so the list is fetched every time and shows each correction to the figures. */
function loadCommonsDivisions({ http }, weekStart) {
  return fetchWeekDivisions(http, { house: 'commons', weekStart });
}

/** A row is about 70 kB, so the list is fetched when its count changes, and otherwise once a day for corrections. */
async function loadLordsDivisions(runtime, weekStart) {
  const { http, recordCache } = runtime;
  const filters = { house: 'lords', weekStart };
  const divisionCount = await fetchWeekDivisionCount(http, filters);
  if (divisionCount === 0) return [];

  return loadOncePerDay(runtime, `digest/lords/${weekStart}/${divisionCount}`, async () => {
    const divisions = await fetchWeekDivisions(http, { ...filters, knownCount: divisionCount });
    divisions.forEach((division) => recordCache.write(getDivisionKey(division), division));
    return divisions.map(getDivisionSummary);
  });
}

function loadBillSittings({ http, clock }, weekStart) {
  return fetchWeekBillSittings(http, { weekStart, today: clock.getToday() });
}

/** The two pages are about 200 kB, and the same for every week. */
function loadPetitions(runtime) {
  return loadOncePerDay(runtime, 'digest/petitions', () => fetchRecentPetitionOutcomes(runtime.http));
}

const SOURCE_LOADERS = {
  commons: loadCommonsDivisions,
  lords: loadLordsDivisions,
  bills: loadBillSittings,
  petitions: loadPetitions,
};

/** Resolves to `{ records, errors }`, both keyed by source name. A source that failed has no records. */
export async function loadWeekSources(runtime, weekStart) {
  const records = {};
  const errors = {};
  await Promise.all(
    Object.entries(SOURCE_LOADERS).map(async ([sourceName, loadRecords]) => {
      records[sourceName] = await loadRecords(runtime, weekStart).catch((error) => {
        errors[sourceName] = error;
        return [];
      });
    }),
  );
  return { records, errors };
}

/** Resolves to the periods around the week, or to null after a failure: a digest does not need the calendar. */
export function loadNonSittingPeriods(runtime, weekStart) {
  return loadOncePerDay(runtime, `digest/calendar/${weekStart}`, () =>
    fetchNonSittingPeriods(runtime.http, { startDate: weekStart, endDate: getWeekEnd(weekStart) }),
  ).catch(() => null);
}
