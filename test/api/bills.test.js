import { fetchBillsByIds, fetchBillSittings, fetchBillStages } from '@/api/bills';
import { parseCurrentSession } from '@/api/sessions';
import { addDaysToDate } from '@/lib/date';
import { buildBill, buildStage, STAGE_IDS } from '../support/sample-bills';
import { startTestServer } from '../support/test-server';
import { TEST_TODAY } from '../support/test-time';

test('fetchBillStages returns the stages of every page', async () => {
  const { http, state } = await startTestServer();
  state.bills = [buildBill({ stages: Array(230).fill(buildStage(STAGE_IDS.programmeMotion, -1)) })];

  expect(await fetchBillStages(http, 1)).toHaveLength(230);
});

test('fetchBillStages rejects an empty page before totalResults', async () => {
  const { http, state, faults } = await startTestServer();
  faults.add({ mode: 'emptyList' });

  await expect(fetchBillStages(http, state.bills[0].id)).rejects.toMatchObject({ kind: 'malformed' });
});

test('fetchBillSittings includes both ends of the range', async () => {
  const { http, state } = await startTestServer();
  state.bills = [buildBill({ stages: [buildStage(STAGE_IDS.commonsCommittee, -8, -7, -1, 0)] })];
  const [startDate, endDate] = [-7, -1].map((offset) => addDaysToDate(TEST_TODAY, offset));

  const sittings = await fetchBillSittings(http, { startDate, endDate });

  expect(sittings.map(({ date }) => date)).toEqual([startDate, endDate]);
});

test('fetchBillsByIds returns more bills than one request takes', async () => {
  const { http, state } = await startTestServer();
  const billIds = state.bills.slice(0, 45).map(({ id }) => id);

  expect((await fetchBillsByIds(http, billIds)).map(({ id }) => id)).toEqual(billIds);
});

describe('parseCurrentSession', () => {
  const body = [
    { SessionId: 39, StartDate: '2024-07-09T00:00:00', EndDate: '2026-04-29T00:00:00' },
    { SessionId: 40, StartDate: '2026-05-13T00:00:00' },
  ];

  test.each([
    ['2026-04-29', { id: 39, hasEnded: false }],
    ['2026-05-01', { id: 39, hasEnded: true }],
    ['2026-05-13', { id: 40, hasEnded: false }],
  ])('returns the session for today=%s', (today, expected) => {
    expect(parseCurrentSession(body, today)).toEqual(expected);
  });

  test('throws when no session has started', () => {
    expect(() => parseCurrentSession([], '2026-05-13')).toThrow('no StartDate');
  });
});
