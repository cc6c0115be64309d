import { fetchConstituencies } from '@/api/constituencies';
import { startTestServer } from '../support/test-server';

test('returns the constituencies of every page', async () => {
  const { http, state } = await startTestServer();

  expect(await fetchConstituencies(http)).toEqual(state.constituencies.map(({ id, name }) => ({ id, name })));
});

test('omits an abolished constituency', async () => {
  const { http, state } = await startTestServer();
  state.constituencies = [{ id: 3308, name: 'Bath', endDate: '2024-05-30' }];

  expect(await fetchConstituencies(http)).toEqual([]);
});
