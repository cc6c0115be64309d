import { fetchContributionPage } from '@/api/hansard';
import { HOUR_MS } from '@/constants/time';
import { getWeekStart } from '@/lib/week';
import { refreshDigest } from '@/services/digest-sync';
import { loadDivision } from '@/services/division-loader';
import { syncRecentDivisions } from '@/services/division-sync';
import { syncRoster } from '@/services/roster-sync';
import { CACHE_BUDGET_BYTES } from '@/store/record-cache';
import { createFakeClock } from '../fakes/fake-clock';
import { HEXHAM } from '../support/known-records';
import { createTestRuntime } from '../support/test-runtime';
import { TEST_NOW_MS } from '../support/test-time';

const DAY_COUNT = 365;
const DAY_MS = 24 * HOUR_MS;
const PREFERENCES = { myConstituencyId: HEXHAM.id, appearance: 'dark', reducedMotion: true };

const year = { maxByteCount: 0, writtenKeys: new Set(), runtime: null };

/** Each day the user opens that day's divisions and another member's speeches. */
async function simulateDay(runtime, server, dayIndex) {
  const today = runtime.clock.getToday();
  if (dayIndex % 90 === 0) await syncRoster(runtime);
  if (dayIndex % 7 === 0)
    await Promise.all([syncRecentDivisions(runtime), refreshDigest(runtime, getWeekStart(today))]);

  const divisions = Object.values(server.state.divisions).flatMap((list) =>
    list.filter(({ date }) => date === today),
  );
  await Promise.all(divisions.map(({ house, id }) => loadDivision(runtime, { house, id })));

  const memberId = server.state.members[dayIndex].id;
  await runtime.recordCache.write(
    `member/${memberId}/speeches`,
    await fetchContributionPage(runtime.http, { memberId }),
  );
}

beforeAll(async () => {
  const clock = createFakeClock(TEST_NOW_MS - DAY_COUNT * DAY_MS);
  const { services, server } = await createTestRuntime({ clock, preferences: PREFERENCES });
  const { storage } = services;

  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex += 1) {
    if (dayIndex % 30 === 0) year.runtime = (await createTestRuntime({ clock, server, storage })).runtime;
    await simulateDay(year.runtime, server, dayIndex);
    await clock.advance(DAY_MS);

    const records = [...storage.values].filter(([key]) => key.startsWith('greenbench/record/'));
    records.forEach(([key]) => year.writtenKeys.add(key));
    year.maxByteCount = Math.max(year.maxByteCount, Buffer.byteLength(records.flat().join('')));
  }
  year.runtime = (await createTestRuntime({ clock, server, storage })).runtime;
}, 600_000);

test('a year of use writes enough to evict records', () => {
  expect(year.writtenKeys.size).toBeGreaterThan(year.runtime.storage.values.size);
});

test('the cache never exceeds its budget', () => {
  expect(year.maxByteCount).toBeLessThanOrEqual(CACHE_BUDGET_BYTES);
});

test('the preferences are intact', () => {
  expect(year.runtime.preferencesStore.getState()).toMatchObject(PREFERENCES);
});
