import { addDaysToDate } from '@/lib/date';
import { listWeekStarts } from '@/lib/week';
import { hasActivity } from '@/lib/weekly-digest';
import { createDigestStore, loadSnapshotDigests } from '@/store/digest-store';
import { createRecordCache } from '@/store/record-cache';
import { getSnapshotDivision } from '@/store/snapshot-divisions';
import { createFakeClock } from '../fakes/fake-clock';
import { createFakeStorage } from '../fakes/fake-storage';
import { createDigest } from '../support/digest-fixtures';

const [bundled] = loadSnapshotDigests();

async function loadStore(storage = createFakeStorage()) {
  const store = createDigestStore({ recordCache: createRecordCache({ storage, clock: createFakeClock() }) });
  await store.load();
  return store;
}

const listFetchedWeekStarts = (store) =>
  store
    .getState()
    .digests.filter(({ source }) => source === 'fetched')
    .map(({ weekStart }) => weekStart);

test('the snapshot holds four sitting weeks', () => {
  expect(loadSnapshotDigests().map(hasActivity)).toEqual([true, true, true, true]);
});

test('the snapshot holds the votes of every division in its digests', () => {
  const summaries = loadSnapshotDigests().flatMap(({ divisions }) => divisions);

  expect(summaries.map(getSnapshotDivision)).toMatchObject(summaries);
});

test('a fetched digest replaces the bundled one for its week after a restart', async () => {
  const storage = createFakeStorage();
  const fetched = createDigest({ weekStart: bundled.weekStart, asOf: bundled.asOf });
  await (await loadStore(storage)).save(fetched);

  const { digests } = (await loadStore(storage)).getState();

  expect(digests).toEqual([fetched, ...loadSnapshotDigests().slice(1)]);
});

test('a bundled digest replaces one that was fetched before the app update', async () => {
  const store = await loadStore();

  await store.save(createDigest({ weekStart: bundled.weekStart, asOf: addDaysToDate(bundled.asOf, -1) }));

  expect(store.getState().digests[0]).toBe(bundled);
});

test('keeps the newest weeks and the last saved one when full', async () => {
  const store = await loadStore();
  const weekStarts = listWeekStarts('2025-12-01', 20);

  for (const weekStart of weekStarts) await store.save(createDigest({ weekStart }));

  expect(listFetchedWeekStarts(store)).toEqual([...weekStarts.slice(0, 15), weekStarts.at(-1)]);
});

test('shows a digest that could not be stored', async () => {
  const storage = createFakeStorage();
  const store = await loadStore(storage);
  storage.failures.write = true;

  await store.save(createDigest({ weekStart: '2025-12-01' }));

  expect(listFetchedWeekStarts(store)).toEqual(['2025-12-01']);
});
