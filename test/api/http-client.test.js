import { setTimeout } from 'node:timers/promises';
import { createHttpClient } from '@/api/http-client';
import { startTestServer } from '../support/test-server';

async function getRequestError(mode, timeoutMs) {
  const { baseUrls, faults } = await startTestServer();
  faults.add({ mode });
  return createHttpClient({ baseUrls, timeoutMs })
    .getJson('postcodes', '/postcodes/NE461AA')
    .catch((error) => error);
}

test.each([
  ['serverError', undefined, { kind: 'status', status: 500, retryAfterMs: null }],
  ['rateLimit', undefined, { kind: 'status', status: 429, retryAfterMs: 1_000 }],
  ['droppedConnection', undefined, { kind: 'network' }],
  ['timeout', 50, { kind: 'timeout' }],
])('classifies fault=%s', async (mode, timeoutMs, expectedFields) => {
  expect(await getRequestError(mode, timeoutMs)).toMatchObject(expectedFields);
});

test('keeps the URL out of the error', async () => {
  const error = await getRequestError('serverError');

  expect(JSON.stringify(error, Object.getOwnPropertyNames(error))).not.toContain('NE46');
});

test('sends a fifth request to a host only after one of four has ended', async () => {
  const { http, faults, requests } = await startTestServer();
  const controller = new AbortController();
  faults.add({ mode: 'timeout', urlPart: '/Members/8', count: 4 });
  const requestMember = (options) => http.getJson('members', '/Members/8', options);
  const stalledRequests = Promise.allSettled(
    [1, 2, 3, 4].map(() => requestMember({ signal: controller.signal })),
  );
  const fifthRequest = requestMember().then(() => controller.signal.aborted);
  while (requests.length < 4) await setTimeout(10);
  await setTimeout(100);

  controller.abort();
  await stalledRequests;

  expect(await fifthRequest).toBe(true);
});
