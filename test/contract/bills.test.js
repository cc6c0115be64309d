import {
  fetchBill,
  fetchBillsByIds,
  fetchBillSittings,
  fetchBillStages,
  fetchSessionBillPage,
  fetchStageTypes,
} from '@/api/bills';
import { findMainStage, getBillStatus } from '@/lib/bill';
import { STAGE_TYPES } from '../../dev/mock-server/sample-bills';
import { startTestServer } from '../support/test-server';
import { readOpenApi, readSample } from './reference';

const SESSION = { id: 40, hasEnded: false };

const createRecordedHttp = (body) => ({ getJson: async () => body });
const readSampleHttp = (name) => createRecordedHttp(readSample(`bills/${name}`));

test('parses the recorded list, with its Acts', async () => {
  const { items } = await fetchSessionBillPage(readSampleHttp('bills'), { sessionId: 40, cursor: 0 });

  expect(items.map((bill) => [bill.id, bill.currentHouse, getBillStatus(bill, SESSION)])).toEqual([
    [4129, 'lords', 'live'],
    [3894, null, 'act'],
    [4030, 'lords', 'live'],
    [4126, 'commons', 'live'],
    [4280, 'commons', 'live'],
    [4123, null, 'act'],
  ]);
});

test('dates an Act by its Royal Assent, not by lastUpdate', async () => {
  const bills = await fetchBillsByIds(readSampleHttp('bills'), [3894]);

  expect(bills.find(({ id }) => id === 3894).currentStage.dates).toEqual(['2025-10-27']);
});

test('parses the sponsors of the recorded bill in order', async () => {
  const { sponsors } = await fetchBill(readSampleHttp('bill'), 3774);

  expect(sponsors.map(({ memberId }) => memberId)).toEqual([4923, 2758]);
});

test('reads the recorded bill of session 39 as lapsed', async () => {
  expect(getBillStatus(await fetchBill(readSampleHttp('bill'), 3774), SESSION)).toBe('lapsed');
});

test('classifies only the motions and resolutions of the recorded history as procedural', async () => {
  const stages = await fetchBillStages(readSampleHttp('bill-stages'), 3938);

  expect(new Set(stages.filter(({ stageId }) => !findMainStage(stageId)).map(({ name }) => name))).toEqual(
    new Set(['Programme motion', 'Ways and Means resolution', 'Money resolution']),
  );
});

test('parses the recorded stage types', async () => {
  const { items } = readSample('bills/stages');

  const stageTypes = await fetchStageTypes(createRecordedHttp({ items, totalResults: items.length }));

  expect(stageTypes).toContainEqual({ id: 7, name: 'Second reading', house: 'commons' });
});

// The sittings route has no recording. Its rows have the schema of a stage's stageSittings, which do.
test('parses recorded sittings', async () => {
  const items = readSample('bills/bill-stages').items.flatMap(({ stageSittings }) => stageSittings);
  const http = createRecordedHttp({ items, totalResults: items.length });

  const sittings = await fetchBillSittings(http, { startDate: '2026-04-28', endDate: '2026-05-03' });

  expect(sittings).toEqual([{ billId: 3938, stageId: 11, date: '2026-04-29' }]);
});

test('the mock’s stage types are recorded ones', () => {
  const recordedTypes = readSample('bills/bill-stages')
    .items.map(({ stageId, description, house }) => ({ id: stageId, name: description, house }))
    .concat(readSample('bills/stages').items);

  expect(recordedTypes).toEqual(expect.arrayContaining(STAGE_TYPES));
});

test.each([
  ['/Bills', 'BillSummary', (body) => body.items[0]],
  ['/Bills/9001', 'Bill', (body) => body],
  ['/Bills/9001', 'Sponsor', (body) => body.sponsors[0]],
  ['/Bills/9001/Stages', 'StageSummary', (body) => body.items[0]],
  ['/Sittings', 'BillStageSitting', (body) => body.items[0]],
  ['/Stages', 'StageReference', (body) => body.items[0]],
])('the mock’s %s has only the documented fields of %s', async (path, schemaName, selectRow) => {
  const { http } = await startTestServer();
  const { properties } = readOpenApi('bills').components.schemas[schemaName];

  const row = selectRow(await http.getJson('bills', path));

  expect(Object.keys(properties)).toEqual(expect.arrayContaining(Object.keys(row)));
});

test('the mock’s sessions have only documented fields', async () => {
  const { http } = await startTestServer();
  const { properties } = readOpenApi('whatson').definitions.Session;

  const [session] = await http.getJson('whatsOn', '/sessions/list.json');

  expect(Object.keys(properties)).toEqual(expect.arrayContaining(Object.keys(session)));
});
