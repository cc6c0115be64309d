import { createClock } from '@/services/clock';
import { TEST_NOW_MS } from '../support/test-time';

/** A clock that moves only on `advance`. */
export function createFakeClock(initialNowMs = TEST_NOW_MS) {
  let nowMs = initialNowMs;
  const timers = new Set();

  return {
    ...createClock(() => nowMs),

    schedule(callback, delayMs) {
      const timer = { callback, dueAtMs: nowMs + delayMs };
      timers.add(timer);
      return () => timers.delete(timer);
    },

    /** Moves the time forward, and awaits each callback that becomes due. */
    async advance(durationMs) {
      nowMs += durationMs;
      for (const timer of [...timers].filter(({ dueAtMs }) => dueAtMs <= nowMs)) {
        timers.delete(timer);
        await timer.callback();
      }
    },
  };
}
