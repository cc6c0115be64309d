import { lookUpConstituency } from '@/services/postcode-lookup';
import { HEXHAM } from '../support/known-records';
import { createTestRuntime } from '../support/test-runtime';

test.each([
  [HEXHAM.postcode, { outcome: 'found', constituencyId: HEXHAM.id }],
  ['ZZ1 1ZZ', { outcome: 'unknown', constituencyId: null }],
  ['JE2 3AB', { outcome: 'crownDependency', constituencyId: null }],
  ['IM1 1AA', { outcome: 'crownDependency', constituencyId: null }],
])('resolves postcode=%s to %j', async (postcode, expectedLookup) => {
  const { runtime } = await createTestRuntime();

  expect(await lookUpConstituency(runtime, postcode)).toEqual(expectedLookup);
});

test('treats a constituency code outside the 650 as unknown', async () => {
  const { runtime, server } = await createTestRuntime();
  server.state.postcodes.NE461AA = 'E14000746';

  expect((await lookUpConstituency(runtime, HEXHAM.postcode)).outcome).toBe('unknown');
});

test.each(['serverError', 'rateLimit', 'timeout', 'droppedConnection', 'html', 'missingFields'])(
  'is unavailable on fault=%s',
  async (mode) => {
    const { runtime, server } = await createTestRuntime({ requestTimeoutMs: 500 });
    server.faults.add({ mode });

    expect((await lookUpConstituency(runtime, HEXHAM.postcode)).outcome).toBe('unavailable');
  },
);

test('sends one request, to the postcode service, that forbids HTTP caching', async () => {
  const { runtime, server } = await createTestRuntime();

  await lookUpConstituency(runtime, HEXHAM.postcode);

  expect(server.requests).toMatchObject([{ service: 'postcodes', headers: { 'cache-control': 'no-store' } }]);
});
