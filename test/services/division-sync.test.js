import { HOUR_MS } from '@/constants/time';
import { addDaysToDate } from '@/lib/date';
import { getDivisionKey, loadDivision } from '@/services/division-loader';
import {
  fetchRecentDivisionPage,
  getRecentDivisionsKey,
  syncRecentDivisions,
} from '@/services/division-sync';
import { listSnapshotDivisions } from '@/store/snapshot-divisions';
import { addDivision } from '../../dev/mock-server/division-records';
import { splitVoters } from '../support/mock-divisions';
import { createTestRuntime } from '../support/test-runtime';
import { TEST_TODAY } from '../support/test-time';

const DAY_MS = 24 * HOUR_MS;
const LIST_KEY = getRecentDivisionsKey('commons');

describe('loadDivision', () => {
  async function saveDivision(fields) {
    const { runtime, server } = await createTestRuntime();
    const mockDivision = addDivision(server.state, {
      ...splitVoters({ ayeCount: 50, noCount: 9 }),
      ...fields,
    });
    const reference = { house: 'commons', id: mockDivision.id };
    await loadDivision(runtime, reference);
    mockDivision.ayeCount = 51;
    return { runtime, server, reference };
  }

  test('uses a copy that was saved today', async () => {
    const { runtime, reference } = await saveDivision();

    expect((await loadDivision(runtime, reference)).ayeCount).toBe(50);
  });

  test('refetches a recent division on the next day', async () => {
    const { runtime, reference } = await saveDivision();
    await runtime.clock.advance(DAY_MS);

    expect((await loadDivision(runtime, reference)).ayeCount).toBe(51);
  });

  test('refetches when a summary has different figures', async () => {
    const { runtime, reference } = await saveDivision();

    expect((await loadDivision(runtime, { ...reference, ayeCount: 51, noCount: 9 })).ayeCount).toBe(51);
  });

  test('keeps a copy that was saved after the corrections', async () => {
    const { runtime, reference } = await saveDivision({ date: addDaysToDate(TEST_TODAY, -8) });
    await runtime.clock.advance(DAY_MS);

    expect((await loadDivision(runtime, reference)).ayeCount).toBe(50);
  });

  test('returns the saved copy when the request fails', async () => {
    const { runtime, server, reference } = await saveDivision();
    await runtime.clock.advance(DAY_MS);
    server.faults.add({ mode: 'serverError' });

    expect((await loadDivision(runtime, reference)).ayeCount).toBe(50);
  });

  test('returns the bundled copy offline', async () => {
    const { runtime } = await createTestRuntime({ isOnline: false });
    const [summary] = listSnapshotDivisions('commons');

    expect(await loadDivision(runtime, summary)).toMatchObject(summary);
  });

  test('distinguishes the Houses where ids overlap', async () => {
    const { runtime, server, reference } = await saveDivision();
    addDivision(server.state, { house: 'lords', id: reference.id });

    expect((await loadDivision(runtime, { ...reference, house: 'lords' })).house).toBe('lords');
  });

  test('rejects for an unknown id', async () => {
    const { runtime } = await createTestRuntime();

    await expect(loadDivision(runtime, { house: 'commons', id: 777_777 })).rejects.toMatchObject({
      status: 404,
    });
  });
});

test('a Lords page saves each of its divisions whole', async () => {
  const { runtime } = await createTestRuntime();

  const { items } = await fetchRecentDivisionPage(runtime, { house: 'lords', cursor: 0 });

  const records = await Promise.all(items.map((item) => runtime.recordCache.read(getDivisionKey(item))));
  expect(records.filter((record) => record?.value.voterGroups)).toHaveLength(5);
});

describe('syncRecentDivisions', () => {
  const readSavedIds = async (runtime) =>
    (await runtime.recordCache.read(LIST_KEY)).value.items.map(({ id }) => id);
  const listServerIds = (server, count) => server.state.divisions.commons.slice(0, count).map(({ id }) => id);
  const addDivisions = (server, count) => Array.from({ length: count }, () => addDivision(server.state));

  test('saves every page of the last 30 days', async () => {
    const { runtime, server } = await createTestRuntime();
    addDivisions(server, 57);
    const recentCount = server.state.divisions.commons.filter(
      ({ date }) => date >= addDaysToDate(TEST_TODAY, -30),
    ).length;

    await syncRecentDivisions(runtime);

    expect((await readSavedIds(runtime)).slice(0, recentCount)).toEqual(listServerIds(server, recentCount));
  });

  test('keeps older saved rows that continue the list', async () => {
    const { runtime, server } = await createTestRuntime();
    await runtime.recordCache.write(LIST_KEY, {
      items: listServerIds(server, 150).map((id) => ({ id })),
      hasMore: true,
    });
    addDivisions(server, 1);

    await syncRecentDivisions(runtime);

    expect(await readSavedIds(runtime)).toEqual(listServerIds(server, 151));
  });

  test('drops saved rows that would follow a gap', async () => {
    const { runtime } = await createTestRuntime();
    await runtime.recordCache.write(LIST_KEY, { items: [{ id: 1 }], hasMore: true });

    await syncRecentDivisions(runtime);

    expect(await readSavedIds(runtime)).not.toContain(1);
  });

  test.each(['serverError', 'html', 'missingFields', 'emptyList'])(
    'keeps the saved list after %s',
    async (mode) => {
      const { runtime, server } = await createTestRuntime();
      await runtime.recordCache.write(LIST_KEY, { items: [{ id: 1 }], hasMore: true });
      server.faults.add({ mode });

      await expect(syncRecentDivisions(runtime)).rejects.toThrow();

      expect(await readSavedIds(runtime)).toEqual([1]);
    },
  );

  test('requests nothing from the Lords', async () => {
    const { runtime, server } = await createTestRuntime();

    await syncRecentDivisions(runtime);

    expect(new Set(server.requests.map(({ service }) => service))).toEqual(new Set(['commonsVotes']));
  });
});
