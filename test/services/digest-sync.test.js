import { HOUR_MS } from '@/constants/time';
import { addDaysToDate } from '@/lib/date';
import { listDigestItems } from '@/lib/weekly-digest';
import { refreshDigest, syncRecentDigests } from '@/services/digest-sync';
import { loadSnapshotDigests } from '@/store/digest-store';
import { FAULT_HANDLERS } from '../../dev/mock-server/faults';
import { createTestRuntime } from '../support/test-runtime';
import {
  addDecidedDivision,
  addRecess,
  clearActivity,
  CURRENT_WEEK_START,
  LAST_WEEK_START,
} from '../support/week-scenarios';

const DAY_MS = 24 * HOUR_MS;

/** Last week has one division in each House, and no other week has any. */
async function setUp(options) {
  const { runtime, server } = await createTestRuntime(options);
  const { bills, petitions } = server.state;
  clearActivity(server.state);
  addDecidedDivision(server.state, { date: LAST_WEEK_START });
  addDecidedDivision(server.state, { date: LAST_WEEK_START, house: 'lords' });
  return {
    runtime,
    server,
    samples: { bills, petitions },
    findDigest: (weekStart) =>
      runtime.digestStore.getState().digests.find((digest) => digest.weekStart === weekStart),
    countRequests: (path) => server.requests.filter((request) => request.path === path).length,
  };
}

describe('refreshDigest', () => {
  test('fetches every page of a week in both Houses', async () => {
    const { runtime, server } = await setUp();
    for (let index = 0; index < 29; index += 1) {
      addDecidedDivision(server.state, { date: LAST_WEEK_START });
      addDecidedDivision(server.state, { date: LAST_WEEK_START, house: 'lords' });
    }

    expect((await refreshDigest(runtime, LAST_WEEK_START)).divisions).toHaveLength(60);
  });

  test('lists a bill with its stage and House', async () => {
    const { runtime, server, samples } = await setUp();
    server.state.bills = [{ ...samples.bills[0], stages: [{ stageId: 2, dates: [LAST_WEEK_START] }] }];

    expect(listDigestItems(await refreshDigest(runtime, LAST_WEEK_START), 'bill')).toMatchObject([
      { headline: samples.bills[0].title, body: expect.stringContaining('Second reading · Lords') },
    ]);
  });

  test('omits a sitting of a bill that was withdrawn before it', async () => {
    const { runtime, server, samples } = await setUp();
    const withdrawnDate = addDaysToDate(LAST_WEEK_START, -1);
    server.state.bills = [
      { ...samples.bills[0], withdrawnDate, stages: [{ stageId: 7, dates: [LAST_WEEK_START] }] },
    ];

    expect(listDigestItems(await refreshDigest(runtime, LAST_WEEK_START), 'bill')).toEqual([]);
  });

  test('lists a petition that was debated in the week', async () => {
    const { runtime, server, samples } = await setUp();
    server.state.petitions = [{ ...samples.petitions[0], debate: { date: LAST_WEEK_START, overview: '' } }];

    expect(listDigestItems(await refreshDigest(runtime, LAST_WEEK_START), 'petition')).toMatchObject([
      { headline: samples.petitions[0].title },
    ]);
  });

  test.each(Object.keys(FAULT_HANDLERS))('keeps the saved digest after the fault %s', async (mode) => {
    const { runtime: firstRuntime, server } = await setUp();
    const saved = await refreshDigest(firstRuntime, LAST_WEEK_START);
    const { runtime } = await createTestRuntime({
      server,
      storage: firstRuntime.storage,
      requestTimeoutMs: 200,
    });
    server.faults.add({ mode });

    await expect(refreshDigest(runtime, LAST_WEEK_START)).rejects.toThrow();

    expect(runtime.digestStore.getState().digests).toContainEqual(saved);
  });

  test.each(['commonsVotes', 'lordsVotes', 'bills', 'petitions'])(
    'a failure of service=%s never replaces a complete digest',
    async (service) => {
      const { runtime, server, findDigest } = await setUp();
      const saved = await refreshDigest(runtime, LAST_WEEK_START);
      await runtime.clock.advance(DAY_MS);
      server.faults.add({ mode: 'serverError', urlPart: `/${service}/` });

      await expect(refreshDigest(runtime, LAST_WEEK_START)).rejects.toThrow('status=500');

      expect(findDigest(LAST_WEEK_START)).toBe(saved);
    },
  );

  test('a partial fetch never replaces a bundled digest', async () => {
    const { runtime, server, findDigest } = await setUp();
    const [bundled] = loadSnapshotDigests();
    addDecidedDivision(server.state, { date: bundled.weekStart });
    server.faults.add({ mode: 'serverError', urlPart: '/bills/' });

    await expect(refreshDigest(runtime, bundled.weekStart)).rejects.toThrow('status=500');

    expect(findDigest(bundled.weekStart)).toBe(bundled);
  });

  test('an empty result never replaces a digest that has divisions', async () => {
    const { runtime, server } = await setUp();
    const saved = await refreshDigest(runtime, LAST_WEEK_START);
    clearActivity(server.state);

    expect(await refreshDigest(runtime, LAST_WEEK_START)).toBe(saved);
  });

  test('saves a partial digest, marked as such, for a week that has none', async () => {
    const { runtime, server, findDigest } = await setUp();
    server.faults.add({ mode: 'serverError', urlPart: '/petitions/' });

    await expect(refreshDigest(runtime, LAST_WEEK_START)).rejects.toThrow('status=500');

    expect(findDigest(LAST_WEEK_START).failedSources).toEqual(['petitions']);
  });

  test('does not save a failed fetch as an empty week', async () => {
    const { runtime, server, findDigest } = await setUp();
    server.faults.add({ mode: 'serverError', urlPart: '/lordsVotes/' });

    await expect(refreshDigest(runtime, CURRENT_WEEK_START)).rejects.toThrow('status=500');

    expect(findDigest(CURRENT_WEEK_START)).toBeUndefined();
  });

  test('does not report a recess when the calendar fails', async () => {
    const { runtime, server } = await setUp();
    addRecess(server.state);
    server.faults.add({ mode: 'serverError', urlPart: '/whatsOn/' });

    expect((await refreshDigest(runtime, CURRENT_WEEK_START)).isRecess).toBe(false);
  });

  test('keeps a known recess when the calendar fails', async () => {
    const { runtime, server } = await setUp();
    addRecess(server.state);
    await refreshDigest(runtime, CURRENT_WEEK_START);
    await runtime.clock.advance(DAY_MS);
    server.faults.add({ mode: 'serverError', urlPart: '/whatsOn/' });

    expect((await refreshDigest(runtime, CURRENT_WEEK_START)).isRecess).toBe(true);
  });
});

describe('repeated refreshes', () => {
  test.each([
    ['/lordsVotes/Divisions/search', 1],
    ['/petitions/petitions.json', 2],
  ])('download %s once in a day', async (path, expectedCount) => {
    const { runtime, countRequests } = await setUp();
    await refreshDigest(runtime, LAST_WEEK_START);
    await runtime.clock.advance(7 * HOUR_MS);

    await refreshDigest(runtime, LAST_WEEK_START);

    expect(countRequests(path)).toBe(expectedCount);
  });

  test('show a new Lords division at once', async () => {
    const { runtime, server } = await setUp();
    await refreshDigest(runtime, LAST_WEEK_START);
    addDecidedDivision(server.state, { date: LAST_WEEK_START, house: 'lords' });

    expect((await refreshDigest(runtime, LAST_WEEK_START)).divisions).toHaveLength(3);
  });

  test.each([
    ['commons', 0],
    ['lords', DAY_MS],
  ])('show a corrected figure in house=%s after %i ms', async (house, delayMs) => {
    const { runtime, server } = await setUp();
    await refreshDigest(runtime, LAST_WEEK_START);
    server.state.divisions[house][0].ayeCount = 301;
    await runtime.clock.advance(delayMs);

    const { divisions } = await refreshDigest(runtime, LAST_WEEK_START);

    expect(divisions).toContainEqual(expect.objectContaining({ house, ayeCount: 301 }));
  });
});

describe('syncRecentDigests', () => {
  const listFetchedWeekStarts = ({ digestStore }) =>
    digestStore
      .getState()
      .digests.filter(({ source }) => source === 'fetched')
      .map(({ weekStart }) => weekStart);

  test('fetches the current week and the one before', async () => {
    const { runtime } = await setUp();

    await syncRecentDigests(runtime);

    expect(listFetchedWeekStarts(runtime)).toEqual([CURRENT_WEEK_START, LAST_WEEK_START]);
  });

  test('skips the weeks of a recess to reach the newest sitting week', async () => {
    const { runtime, server } = await setUp();
    const sittingWeekStart = addDaysToDate(LAST_WEEK_START, -7);
    clearActivity(server.state);
    addDecidedDivision(server.state, { date: sittingWeekStart });
    addRecess(server.state, LAST_WEEK_START);

    await syncRecentDigests(runtime);

    expect(listFetchedWeekStarts(runtime)).toEqual([CURRENT_WEEK_START, sittingWeekStart]);
  });

  test('stops refetching a sitting week after its corrections', async () => {
    const { runtime, findDigest } = await setUp();
    await runtime.clock.advance(7 * DAY_MS);
    await syncRecentDigests(runtime);
    const finalDigest = findDigest(LAST_WEEK_START);

    await syncRecentDigests(runtime);

    expect(findDigest(LAST_WEEK_START)).toBe(finalDigest);
  });

  test('fetches last week when the current week fails', async () => {
    const { runtime, server } = await setUp();
    server.faults.add({ mode: 'serverError', urlPart: `startDate=${CURRENT_WEEK_START}` });

    await expect(syncRecentDigests(runtime)).rejects.toThrow('status=500');

    expect(listFetchedWeekStarts(runtime)).toEqual([LAST_WEEK_START]);
  });
});
