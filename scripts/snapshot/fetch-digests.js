import { fetchCommonsDivision } from '@/api/commons-votes';
import { fetchRecentPetitionOutcomes, fetchWeekBillSittings, fetchWeekDivisions } from '@/api/week-records';
import { getWeekStart, listWeekStarts } from '@/lib/week';
import { buildWeeklyDigest, hasActivity } from '@/lib/weekly-digest';

const DIGEST_COUNT = 4;
const MAX_LOOKBACK_WEEK_COUNT = 26;

async function fetchWholeDivisions(http, weekStart) {
  const divisions = await fetchWeekDivisions(http, { house: 'lords', weekStart });
  for (const { id } of await fetchWeekDivisions(http, { house: 'commons', weekStart })) {
    divisions.push(await fetchCommonsDivision(http, id));
  }
  return divisions;
}

/** Returns `{ digests, divisions }`: the newest sitting weeks, newest first, and every vote in them. */
export async function fetchNewestDigests(http, { asOf, generatedAtMs, log }) {
  const petitions = await fetchRecentPetitionOutcomes(http);
  const digests = [];
  const divisions = [];

  for (const weekStart of listWeekStarts(getWeekStart(asOf), MAX_LOOKBACK_WEEK_COUNT)) {
    const weekDivisions = await fetchWholeDivisions(http, weekStart);
    const digest = buildWeeklyDigest({
      weekStart,
      source: 'bundled',
      asOf,
      generatedAtMs,
      divisions: weekDivisions,
      billSittings: await fetchWeekBillSittings(http, { weekStart, today: asOf }),
      petitions,
    });
    log(`Week of ${weekStart}: ${weekDivisions.length} divisions`);
    if (!hasActivity(digest)) continue;

    digests.push(digest);
    divisions.push(...weekDivisions);
    if (digests.length === DIGEST_COUNT) return { digests, divisions };
  }
  throw new Error(
    `Found ${digests.length} sitting weeks in the last ${MAX_LOOKBACK_WEEK_COUNT}, expected ${DIGEST_COUNT}`,
  );
}
