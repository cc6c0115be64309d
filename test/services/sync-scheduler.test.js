import { createStore } from 'zustand/vanilla';
import { ApiError } from '@/api/api-error';
import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { createSyncScheduler } from '@/services/sync-scheduler';
import { createPreferencesStore } from '@/store/preferences-store';
import { createFakeClock } from '../fakes/fake-clock';
import { createFakeStorage } from '../fakes/fake-storage';

const createFailingStep = (status, retryAfterMs) =>
  jest.fn().mockRejectedValue(new ApiError('Step failed', { kind: 'status', status, retryAfterMs }));

function createScheduler(steps, { syncAgeMs = null, isOnline = true } = {}) {
  const clock = createFakeClock();
  const preferencesStore = createPreferencesStore({ storage: createFakeStorage() });
  preferencesStore.update({ lastSyncAtMs: syncAgeMs === null ? null : clock.getNowMs() - syncAgeMs });
  const connectionStore = createStore(() => ({ isOnline }));
  return {
    clock,
    preferencesStore,
    ...createSyncScheduler({ steps, clock, preferencesStore, connectionStore }),
  };
}

/** Returns the minutes, within two hours of a first sync, at which `step` ran again. */
async function listRetryMinutes(step) {
  const { clock, syncIfStale } = createScheduler([step]);
  await syncIfStale();
  const retryMinutes = [];
  for (let minute = 1; minute <= 120; minute += 1) {
    step.mockClear();
    await clock.advance(MINUTE_MS);
    if (step.mock.calls.length > 0) retryMinutes.push(minute);
  }
  return retryMinutes;
}

test.each([
  ['never', null, 1],
  ['6 hours ago', 6 * HOUR_MS, 0],
  ['over 6 hours ago', 6 * HOUR_MS + 1, 1],
  ['in the future', -HOUR_MS, 1],
])(
  'with a last sync %s (syncAgeMs=%s), syncIfStale runs %d syncs',
  async (_name, syncAgeMs, expectedCount) => {
    const step = jest.fn();

    await createScheduler([step], { syncAgeMs }).syncIfStale();

    expect(step).toHaveBeenCalledTimes(expectedCount);
  },
);

test('syncNow runs again directly after a sync', async () => {
  const step = jest.fn();
  const { syncNow } = createScheduler([step]);
  await syncNow();

  await syncNow();

  expect(step).toHaveBeenCalledTimes(2);
});

test('two triggers at once make one sync', async () => {
  const step = jest.fn();
  const { syncIfStale, syncNow } = createScheduler([step]);

  await Promise.all([syncIfStale(), syncNow()]);

  expect(step).toHaveBeenCalledTimes(1);
});

test('runs no step offline', async () => {
  const step = jest.fn();

  await createScheduler([step], { isOnline: false }).syncNow();

  expect(step).not.toHaveBeenCalled();
});

test.each([500, 429, null])('retries status=%s after 1, 5 and 30 minutes, then stops', async (status) => {
  expect(await listRetryMinutes(createFailingStep(status))).toEqual([1, 6, 36]);
});

test('does not retry status=400', async () => {
  expect(await listRetryMinutes(createFailingStep(400))).toEqual([]);
});

test('waits for a Retry-After that exceeds the delay', async () => {
  expect(await listRetryMinutes(createFailingStep(429, 10 * MINUTE_MS))).toEqual([10, 20, 50]);
});

test('repeats only the failed step on a retry', async () => {
  const steps = [createFailingStep(500), jest.fn()];
  const { clock, syncIfStale } = createScheduler(steps);
  await syncIfStale();

  await clock.advance(MINUTE_MS);

  expect(steps.map((step) => step.mock.calls.length)).toEqual([2, 1]);
});

test('leaves lastSyncAtMs unchanged when a step fails', async () => {
  const { preferencesStore, syncIfStale } = createScheduler([jest.fn(), createFailingStep(500)]);

  await syncIfStale();

  expect(preferencesStore.getState().lastSyncAtMs).toBeNull();
});

test('clears hasFailed after a successful retry', async () => {
  const { clock, store, syncIfStale } = createScheduler([
    jest.fn().mockRejectedValueOnce(new Error('Step failed')),
  ]);
  await syncIfStale();

  await clock.advance(MINUTE_MS);

  expect(store.getState().hasFailed).toBe(false);
});
