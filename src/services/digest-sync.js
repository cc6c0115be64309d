import { addDaysToDate } from '@/lib/date';
import { getWeekStart, isRecessWeek, listWeekStarts } from '@/lib/week';
import { buildWeeklyDigest, hasActivity } from '@/lib/weekly-digest';
import { loadNonSittingPeriods, loadWeekSources } from './digest-sources';

// Parliament corrects its lists for some days after a week ends.
const CORRECTION_DAY_COUNT = 7;
// Longer than a summer recess or a dissolution.
const MAX_LOOKBACK_WEEK_COUNT = 12;

function findDigest({ digestStore }, weekStart) {
  return digestStore.getState().digests.find((digest) => digest.weekStart === weekStart);
}

/** True when `digest` is complete and was made after the corrections to its week, so a refresh would add nothing. */
export function isDigestFinal(digest) {
  return (
    digest.partialSources.length === 0 &&
    digest.failedSources.length === 0 &&
    digest.asOf > addDaysToDate(digest.weekEnd, CORRECTION_DAY_COUNT)
  );
}

function canSaveDigest(digest, existing) {
  // A week's divisions are never all withdrawn, so an empty result for a week that had some is a service fault.
  if (digest.divisions.length === 0 && existing?.divisions.length > 0) return false;
  const { failedSources } = digest;
  if (failedSources.length === 0) return true;
  // A partial digest needs the Commons and some activity, and must not lose a source that `existing` has.
  if (failedSources.includes('commons') || !hasActivity(digest)) return false;
  return !existing || failedSources.every((sourceName) => existing.failedSources.includes(sourceName));
}

/** Fetches and saves a week's digest, and returns the stored one. Rejects if any source failed, even after a save. */
export async function refreshDigest(runtime, weekStart) {
  const { clock, digestStore } = runtime;
  // Read before the requests, so that a fetch across midnight does not claim to cover the later day.
  const generatedAtMs = clock.getNowMs();
  const [{ records, errors }, periods] = await Promise.all([
    loadWeekSources(runtime, weekStart),
    loadNonSittingPeriods(runtime, weekStart),
  ]);
  const existing = findDigest(runtime, weekStart);
  const digest = buildWeeklyDigest({
    weekStart,
    source: 'fetched',
    asOf: clock.getLondonDate(generatedAtMs),
    generatedAtMs,
    divisions: [...records.commons, ...records.lords],
    billSittings: records.bills,
    petitions: records.petitions,
    isRecess: periods ? isRecessWeek(weekStart, periods) : existing?.isRecess,
    failedSources: Object.keys(errors),
  });

  if (canSaveDigest(digest, existing)) await digestStore.save(digest);
  const [firstError] = Object.values(errors);
  if (firstError) throw firstError;
  return findDigest(runtime, weekStart);
}

/** Refreshes the weeks before currentWeekStart, newest first, until one has activity. */
async function refreshPreviousSittingWeek(runtime, currentWeekStart) {
  const periods = (await loadNonSittingPeriods(runtime, currentWeekStart)) ?? [];
  for (const weekStart of listWeekStarts(currentWeekStart, 1 + MAX_LOOKBACK_WEEK_COUNT).slice(1)) {
    const existing = findDigest(runtime, weekStart);
    // A House can be recalled during a recess, and then that week's digest has activity.
    if (isRecessWeek(weekStart, periods) && !(existing && hasActivity(existing))) continue;
    const digest = existing && isDigestFinal(existing) ? existing : await refreshDigest(runtime, weekStart);
    if (hasActivity(digest)) return;
  }
}

/** Refreshes the current week and the sitting week before it. A failure in the first does not skip the second. */
export async function syncRecentDigests(runtime) {
  const currentWeekStart = getWeekStart(runtime.clock.getToday());
  try {
    await refreshDigest(runtime, currentWeekStart);
  } finally {
    await refreshPreviousSittingWeek(runtime, currentWeekStart);
  }
}
