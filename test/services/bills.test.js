import { BILL_FILTERS } from '@/constants/bill-stages';
import { addDaysToDate } from '@/lib/date';
import { loadBill, loadBillPage } from '@/services/bills';
import { CURRENT_SESSION_ID } from '../../dev/mock-server/sample-bills';
import { buildBill, buildStage, STAGE_IDS } from '../support/sample-bills';
import { createTestRuntime } from '../support/test-runtime';
import { TEST_TODAY } from '../support/test-time';

const ASSENT_STAGES = [buildStage(STAGE_IDS.royalAssent, -3)];

async function listBillIds(runtime, filterValue) {
  const filter = BILL_FILTERS.find(({ value }) => value === filterValue);
  return (await loadBillPage(runtime, filter, { cursor: 0 })).items.map(({ id }) => id);
}

test.each([
  ['an Act', { isAct: true, stages: ASSENT_STAGES }],
  ['a lapsed bill', { sessionIds: [CURRENT_SESSION_ID - 1] }],
  ['a withdrawn bill', { withdrawnDate: TEST_TODAY }],
  ['a defeated bill', { isDefeated: true }],
])('does not list %s as before Parliament', async (_, fields) => {
  const { runtime, server } = await createTestRuntime();
  server.state.bills = [buildBill({ id: 1, ...fields }), buildBill({ id: 2 })];

  expect(await listBillIds(runtime, 'all')).toEqual([2]);
});

test('lists no bill between two sessions', async () => {
  const { runtime, server } = await createTestRuntime();
  server.state.sessions.at(-1).endDate = addDaysToDate(TEST_TODAY, -1);

  expect(await listBillIds(runtime, 'all')).toEqual([]);
});

test('finds a bill that awaits Royal Assent after a whole page of Acts', async () => {
  const { runtime, server } = await createTestRuntime();
  server.state.bills = Array.from({ length: 31 }, (_, index) =>
    buildBill({ id: index + 1, isAct: index < 30, stages: ASSENT_STAGES }),
  );

  expect(await listBillIds(runtime, 'royalAssent')).toEqual([31]);
});

test('does not report a 404 from the sessions list as an unknown bill', async () => {
  const { runtime, server } = await createTestRuntime();
  server.faults.add({ mode: 'notFound', urlPart: '/sessions/' });

  await expect(loadBill(runtime, server.state.bills[0].id, {})).rejects.toMatchObject({ status: null });
});
