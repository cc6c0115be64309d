import {
  createBillSearch,
  getBillProgress,
  getBillStatus,
  isProgressSitting,
  splitStageDates,
} from '@/lib/bill';
import { describeCurrentStageDate, formatDateList, getCurrentStageName } from '@/lib/bill-text';
import { STAGE_IDS } from '../support/sample-bills';

const TODAY = '2026-10-21';
const SESSION = { id: 40, hasEnded: false };

const createStage = (stageId, house, fields) => ({ stageId, house, sortOrder: 9, dates: [], ...fields });
const createBill = (fields) => ({
  originatingHouse: 'commons',
  isAct: false,
  isDefeated: false,
  withdrawnDate: null,
  sessionIds: [40],
  currentStage: null,
  status: 'live',
  ...fields,
});

describe('isProgressSitting', () => {
  test('is true for a main stage on a past date', () => {
    expect(isProgressSitting({ stageId: STAGE_IDS.commonsReport, date: '2026-10-20' }, TODAY)).toBe(true);
  });

  test('is false for a procedural stage', () => {
    expect(isProgressSitting({ stageId: STAGE_IDS.programmeMotion, date: '2026-10-20' }, TODAY)).toBe(false);
  });

  test.each([TODAY, '2026-10-22'])('is false for date=%s, which is not past', (date) => {
    expect(isProgressSitting({ stageId: STAGE_IDS.commonsReport, date }, TODAY)).toBe(false);
  });
});

describe('getBillStatus', () => {
  test.each([
    ['live', 'a bill of the current session', {}],
    ['live', 'a bill that was carried over', { sessionIds: [39, 40] }],
    ['live', 'a bill of a session that the calendar does not list yet', { sessionIds: [41] }],
    ['lapsed', 'a bill of an ended session', { sessionIds: [39] }],
    ['withdrawn', 'a bill with a withdrawnDate', { withdrawnDate: '2026-09-01' }],
    ['defeated', 'a defeated bill', { isDefeated: true }],
    ['act', 'an Act of an ended session', { isAct: true, sessionIds: [39] }],
  ])('returns %s for %s', (expected, _, fields) => {
    expect(getBillStatus(createBill(fields), SESSION)).toBe(expected);
  });

  test('returns sessionEnded between two sessions', () => {
    expect(getBillStatus(createBill(), { id: 40, hasEnded: true })).toBe('sessionEnded');
  });
});

describe('splitStageDates', () => {
  const stage = { dates: ['2026-10-01', '2026-10-20', TODAY, '2026-11-02'] };

  test('returns the dates from asOf onwards as scheduled', () => {
    expect(splitStageDates(stage, createBill(), TODAY)).toEqual({
      pastDates: ['2026-10-01', '2026-10-20'],
      scheduledDates: [TODAY, '2026-11-02'],
    });
  });

  test('returns no date after withdrawnDate as past', () => {
    const bill = createBill({ withdrawnDate: '2026-10-10' });

    expect(splitStageDates(stage, bill, TODAY).pastDates).toEqual(['2026-10-01']);
  });

  test('returns Royal Assent on asOf as past for an Act', () => {
    expect(splitStageDates({ dates: [TODAY] }, createBill({ isAct: true }), TODAY).pastDates).toEqual([
      TODAY,
    ]);
  });
});

describe('getBillProgress', () => {
  const getCurrentIndex = (fields) =>
    getBillProgress(createBill(fields))
      .flatMap(({ steps }) => steps)
      .indexOf('current');

  test.each([
    [0, 'commonsFirstReading', 'commons', 'commons'],
    [7, 'lordsCommittee', 'lords', 'commons'],
    [2, 'lordsCommittee', 'lords', 'lords'],
    [8, 'commonsReport', 'commons', 'lords'],
    [10, 'lordsAmendments', 'commons', 'commons'],
    [11, 'royalAssent', null, 'lords'],
  ])(
    'marks step %i at %s in house=%s with originatingHouse=%s',
    (expected, name, house, originatingHouse) => {
      expect(getCurrentIndex({ originatingHouse, currentStage: createStage(STAGE_IDS[name], house) })).toBe(
        expected,
      );
    },
  );

  test('puts the originating House first', () => {
    const bill = createBill({ originatingHouse: 'lords', isAct: true });

    expect(getBillProgress(bill).map(({ house }) => house)).toEqual(['lords', 'commons', null]);
  });

  test('marks every step of an Act as passed', () => {
    const steps = getBillProgress(createBill({ isAct: true })).flatMap((group) => group.steps);

    expect(steps).toEqual(Array(12).fill('passed'));
  });

  test('returns null at a procedural stage with no history', () => {
    const currentStage = createStage(STAGE_IDS.programmeMotion, 'commons');

    expect(getBillProgress(createBill({ currentStage }))).toBeNull();
  });

  test('uses the previous main stage at a procedural stage', () => {
    const currentStage = createStage(STAGE_IDS.programmeMotion, 'commons', { sortOrder: 3 });
    const stages = [
      createStage(STAGE_IDS.commonsSecondReading, 'commons', { sortOrder: 2 }),
      currentStage,
      createStage(STAGE_IDS.commonsCommittee, 'commons', { sortOrder: 4 }),
    ];

    expect(getCurrentIndex({ currentStage, stages })).toBe(1);
  });
});

describe('createBillSearch', () => {
  const bills = [{ title: 'Children’s Wellbeing and Schools Bill' }, { title: 'Railways Bill' }];

  test.each(['childrens', "children's", 'CHILDREN’S', ' schools  children ', 'wellbeing & sch'])(
    'matches query=%j',
    (query) => {
      expect(createBillSearch(bills)(query)).toEqual([bills[0]]);
    },
  );
});

describe('bill text', () => {
  test('names the Royal Assent stage of a bill that is not an Act as awaited', () => {
    const currentStage = createStage(STAGE_IDS.royalAssent, null, { name: 'Royal Assent' });

    expect(getCurrentStageName(createBill({ currentStage }))).toBe('Awaiting Royal Assent');
  });

  test.each([
    [['2026-10-01', '2026-11-02', '2026-11-04'], 'Scheduled 2 Nov 2026'],
    [['2026-10-01', '2026-10-05'], '5 Oct 2026'],
    [[], 'No date set'],
  ])('describes dates=%j as %s', (dates, expected) => {
    expect(describeCurrentStageDate(createBill({ currentStage: { dates } }), TODAY)).toBe(expected);
  });

  test('gives no scheduled date for a bill that has ended', () => {
    const bill = createBill({ status: 'lapsed', currentStage: { dates: ['2026-11-02'] } });

    expect(describeCurrentStageDate(bill, TODAY)).toBeNull();
  });

  test('names each month once in a list of dates', () => {
    expect(formatDateList(['2025-11-03', '2025-11-17', '2026-11-09'])).toBe('3, 17 Nov 2025; 9 Nov 2026');
  });
});
