import { createStore } from 'zustand/vanilla';
import { isRetryableError } from '@/api/api-error';
import { HOUR_MS, MINUTE_MS } from '@/constants/time';

const SYNC_INTERVAL_MS = 6 * HOUR_MS;
const RETRY_DELAYS_MS = [MINUTE_MS, 5 * MINUTE_MS, 30 * MINUTE_MS];

/** Runs `steps` when the data is stale or on request. `store` holds `{ isSyncing, hasFailed }`. */
export function createSyncScheduler({ steps, clock, preferencesStore, connectionStore }) {
  const store = createStore(() => ({ isSyncing: false, hasFailed: false }));
  const successTimesMs = new Map();
  let activeSync = null;
  let retryCount = 0;
  let cancelRetry = () => {};

  // A time in the future means that the device's clock was changed.
  function isStale(timeMs) {
    const ageMs = clock.getNowMs() - (timeMs ?? -Infinity);
    return ageMs > SYNC_INTERVAL_MS || ageMs < 0;
  }

  function scheduleRetry(errors) {
    const retryableErrors = errors.filter(isRetryableError);
    if (retryableErrors.length === 0 || retryCount === RETRY_DELAYS_MS.length) return;
    const delayMs = Math.max(
      RETRY_DELAYS_MS[retryCount],
      ...retryableErrors.map((error) => error.retryAfterMs ?? 0),
    );
    retryCount += 1;
    cancelRetry = clock.schedule(startSync, delayMs);
  }

  // A step that succeeded recently is skipped, so a retry repeats only the requests that failed.
  async function runSteps() {
    store.setState({ isSyncing: true });
    const errors = [];
    for (const step of steps) {
      if (!isStale(successTimesMs.get(step))) continue;
      try {
        await step();
        successTimesMs.set(step, clock.getNowMs());
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length === 0) await preferencesStore.update({ lastSyncAtMs: clock.getNowMs() });
    scheduleRetry(errors);
    store.setState({ isSyncing: false, hasFailed: errors.length > 0 });
  }

  async function startSync() {
    if (!connectionStore.getState().isOnline) return;
    cancelRetry();
    activeSync ??= runSteps().finally(() => {
      activeSync = null;
    });
    await activeSync;
  }

  return {
    store,

    /** For launch, foreground and reconnection. Never rejects. */
    async syncIfStale() {
      if (!store.getState().hasFailed && !isStale(preferencesStore.getState().lastSyncAtMs)) return;
      retryCount = 0;
      await startSync();
    },

    /** For pull-to-refresh: runs every step, or joins the sync in progress. Never rejects. */
    async syncNow() {
      if (!activeSync) successTimesMs.clear();
      retryCount = 0;
      await startSync();
    },

    stop: () => cancelRetry(),
  };
}
