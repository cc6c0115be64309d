import { addDaysToDate } from '@/lib/date';
import { CURRENT_SESSION_ID } from '../../dev/mock-server/sample-bills';
import { TEST_TODAY } from './test-time';

export const STAGE_IDS = {
  lordsFirstReading: 1,
  lordsSecondReading: 2,
  lordsCommittee: 3,
  commonsFirstReading: 6,
  commonsSecondReading: 7,
  commonsCommittee: 8,
  commonsReport: 9,
  commonsThirdReading: 10,
  royalAssent: 11,
  lordsAmendments: 12,
  programmeMotion: 14,
};

/** Returns a stage for the mock server that sits on each of dayOffsets from TEST_TODAY. */
export function buildStage(stageId, ...dayOffsets) {
  return { stageId, dates: dayOffsets.map((dayOffset) => addDaysToDate(TEST_TODAY, dayOffset)) };
}

/** Returns a live bill for the mock server's `state.bills`. */
export function buildBill(fields) {
  return {
    id: 1,
    title: 'Sample Bill',
    longTitle: 'Sample text: a Bill to make provision.',
    originatingHouse: 'Commons',
    isAct: false,
    isDefeated: false,
    withdrawnDate: null,
    sessionIds: [CURRENT_SESSION_ID],
    sponsors: [],
    stages: [buildStage(STAGE_IDS.commonsFirstReading, -10)],
    ...fields,
  };
}
