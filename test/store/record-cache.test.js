import { CACHE_BUDGET_BYTES, createRecordCache, MAX_RECORD_BYTES } from '@/store/record-cache';
import { createFakeClock } from '../fakes/fake-clock';
import { createFakeStorage } from '../fakes/fake-storage';

const LARGE_VALUE = 'x'.repeat(900_000);

function createCache(storage = createFakeStorage()) {
  const clock = createFakeClock();
  return { storage, clock, cache: createRecordCache({ storage, clock }) };
}

async function writeInOrder({ cache, clock }, keys, value = LARGE_VALUE) {
  for (const key of keys) {
    await clock.advance(1);
    await cache.write(key, value);
  }
}

async function listStoredKeys(cache, keys) {
  const records = await Promise.all(keys.map((key) => cache.read(key)));
  return keys.filter((_, index) => records[index] !== null);
}

test('returns a written value with its time', async () => {
  const { cache, clock } = createCache();

  await cache.write('a', { title: 'Ynys Môn\n🗳️' });

  expect(await cache.read('a')).toEqual({ value: { title: 'Ynys Môn\n🗳️' }, savedAtMs: clock.getNowMs() });
});

test('evicts the oldest record above the budget', async () => {
  const context = createCache();

  await writeInOrder(context, ['a', 'b', 'c', 'd', 'e']);

  expect(await listStoredKeys(context.cache, ['a', 'b', 'c', 'd', 'e'])).toEqual(['b', 'c', 'd', 'e']);
});

test('counts the records of an earlier launch towards the budget', async () => {
  const firstLaunch = createCache();
  await writeInOrder(firstLaunch, ['a', 'b', 'c', 'd']);
  const { cache } = createCache(firstLaunch.storage);

  await cache.write('e', LARGE_VALUE);

  expect(await cache.read('a')).toBeNull();
});

test('measures the budget in UTF-8 bytes', async () => {
  const context = createCache();

  await writeInOrder(context, ['a', 'b', 'c', 'd', 'e'], '€'.repeat(300_000));

  expect(Buffer.byteLength([...context.storage.values].flat().join(''))).toBeLessThanOrEqual(
    CACHE_BUDGET_BYTES,
  );
});

test('never evicts a pinned record', async () => {
  const context = createCache();
  await context.cache.write('pinned', LARGE_VALUE, { isPinned: true });

  await writeInOrder(context, ['a', 'b', 'c', 'd']);

  expect(await listStoredKeys(context.cache, ['pinned', 'a'])).toEqual(['pinned']);
});

test('does not store a record above MAX_RECORD_BYTES', async () => {
  const { cache, storage } = createCache();

  await cache.write('a', 'x'.repeat(MAX_RECORD_BYTES));

  expect(storage.values.size).toBe(0);
});

test.each([
  ['an interrupted write', (text) => text.slice(0, -3)],
  ['other JSON', () => '{"value":1}'],
  ['an empty string', () => ''],
  ['an overwritten payload', (text) => text.replace('[1,', '{{{')],
])('drops only the record that holds %s', async (_name, corruptText) => {
  const context = createCache();
  await writeInOrder(context, ['a', 'b'], [1, 2, 3]);
  const [[storageKey, text]] = context.storage.values;

  context.storage.values.set(storageKey, corruptText(text));

  expect(await listStoredKeys(context.cache, ['a', 'b'])).toEqual(['b']);
  expect(context.storage.values.size).toBe(1);
});

test('keeps the previous value when the disk is full', async () => {
  const { cache, storage } = createCache();
  await cache.write('a', 'old');
  storage.failures.write = true;

  expect(await cache.write('a', 'new')).toBe(false);
  expect((await cache.read('a')).value).toBe('old');
});

test('keeps a record whose read failed', async () => {
  const { cache, storage } = createCache();
  await cache.write('a', 'value');
  storage.failures.read = true;

  expect(await cache.read('a')).toBeNull();
  expect(storage.values.size).toBe(1);
});
