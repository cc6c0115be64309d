import { setTimeout } from 'node:timers/promises';
import pLimit from 'p-limit';
import { isRetryableError } from '@/api/api-error';

const RETRY_DELAYS_MS = [2_000, 10_000, 60_000];

/**
 * Wraps the client `http` for a long run. Requests go one at a time, intervalMs apart, so a Retry-After pauses
 * them all. A transient failure is retried; `onRetry(error, delayMs)` reports it.
 */
export function createThrottledHttp(http, { intervalMs, onRetry, sleep = setTimeout }) {
  const runExclusively = pLimit(1);

  async function requestWithRetries(...requestArguments) {
    await sleep(intervalMs);
    for (const backoffMs of RETRY_DELAYS_MS) {
      try {
        return await http.getJson(...requestArguments);
      } catch (error) {
        if (!isRetryableError(error)) throw error;
        const delayMs = Math.max(backoffMs, error.retryAfterMs ?? 0);
        onRetry(error, delayMs);
        await sleep(delayMs);
      }
    }
    return http.getJson(...requestArguments);
  }

  return {
    ...http,
    getJson: (...requestArguments) => runExclusively(requestWithRetries, ...requestArguments),
  };
}
