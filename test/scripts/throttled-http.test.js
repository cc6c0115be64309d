import { ApiError } from '@/api/api-error';
import { createThrottledHttp } from '../../scripts/snapshot/throttled-http';
import { startTestServer } from '../support/test-server';

const INTERVAL_MS = 300;

/** `events` records each sleep as its duration and each request as 'request'. */
function createRecordingHttp(http) {
  const events = [];
  function getJson(...requestArguments) {
    events.push('request');
    return http.getJson(...requestArguments);
  }
  const sleep = async (delayMs) => events.push(delayMs);
  const throttledHttp = createThrottledHttp(
    { getJson },
    { intervalMs: INTERVAL_MS, onRetry: () => {}, sleep },
  );
  return { events, sendRequest: () => throttledHttp.getJson('members', '/Members/Search') };
}

test('separates concurrent requests by intervalMs', async () => {
  const { events, sendRequest } = createRecordingHttp((await startTestServer()).http);

  await Promise.all([sendRequest(), sendRequest()]);

  expect(events).toEqual([INTERVAL_MS, 'request', INTERVAL_MS, 'request']);
});

test('succeeds after a 429', async () => {
  const server = await startTestServer();
  server.faults.add({ mode: 'rateLimit', count: 1 });

  expect(await createRecordingHttp(server.http).sendRequest()).toHaveProperty('totalResults');
});

test('pauses every request for the duration of Retry-After', async () => {
  const error = new ApiError('Rate limited', { kind: 'status', status: 429, retryAfterMs: 90_000 });
  const { events, sendRequest } = createRecordingHttp({ getJson: jest.fn().mockRejectedValueOnce(error) });

  await Promise.all([sendRequest(), sendRequest()]);

  expect(events).toEqual([INTERVAL_MS, 'request', 90_000, 'request', INTERVAL_MS, 'request']);
});

test.each([
  ['serverError', 4],
  ['badRequest', 1],
])('rejects after the fault %s with requestCount=%i', async (mode, requestCount) => {
  const server = await startTestServer();
  server.faults.add({ mode });

  await expect(createRecordingHttp(server.http).sendRequest()).rejects.toThrow(ApiError);

  expect(server.requests).toHaveLength(requestCount);
});
