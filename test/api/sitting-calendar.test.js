import { fetchNonSittingPeriods, parseNonSittingPeriods } from '@/api/sitting-calendar';
import { startTestServer } from '../support/test-server';

test('includes a recess that began before the date range', async () => {
  const { http, state } = await startTestServer();
  state.nonSittingPeriods = [{ house: 'lords', startDate: '2026-07-17', endDate: '2026-08-31' }];

  const periods = await fetchNonSittingPeriods(http, { startDate: '2026-08-24', endDate: '2026-08-30' });

  expect(periods).toEqual(state.nonSittingPeriods);
});

test('a period with no EndDate lasts one day', () => {
  const [period] = parseNonSittingPeriods([{ House: 'Commons', StartDate: '2026-11-13T00:00:00' }]);

  expect(period).toEqual({ house: 'commons', startDate: '2026-11-13', endDate: '2026-11-13' });
});

test('rejects a period with no StartDate as malformed', () => {
  expect(() => parseNonSittingPeriods([{ House: 'Commons' }])).toThrow('path=0.StartDate');
});
