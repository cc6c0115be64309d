import { addDaysToDate } from '@/lib/date';
import { getWeekEnd, getWeekStart } from '@/lib/week';
import { listHouseDivisions } from '@/lib/weekly-digest';
import { loadSnapshotDigests } from '@/store/digest-store';
import { addDivision } from '../../dev/mock-server/division-records';
import { TEST_TODAY } from './test-time';

/** Mock server states for tests, benchmarks and screenshots. None depends on the weekday of TEST_TODAY. */

export const CURRENT_WEEK_START = getWeekStart(TEST_TODAY);
export const LAST_WEEK_START = addDaysToDate(CURRENT_WEEK_START, -7);

/** The newest bundled week may have bills only, depending on the day of the last snapshot refresh. */
export function findBundledVotingWeek() {
  return loadSnapshotDigests().find((digest) => listHouseDivisions(digest, 'commons').length > 0);
}

/** Removes every division, bill, petition and recess. */
export function clearActivity(state) {
  Object.assign(state, {
    divisions: { commons: [], lords: [] },
    bills: [],
    petitions: [],
    nonSittingPeriods: [],
  });
}

/** Removes the divisions and bill sittings of the current week. */
export function clearCurrentWeek(state) {
  const isEarlier = (date) => date < CURRENT_WEEK_START;
  const { commons, lords } = state.divisions;
  state.divisions = {
    commons: commons.filter(({ date }) => isEarlier(date)),
    lords: lords.filter(({ date }) => isEarlier(date)),
  };
  state.bills = state.bills.map((bill) => ({
    ...bill,
    stages: bill.stages.map((stage) => ({ ...stage, dates: stage.dates.filter(isEarlier) })),
  }));
}

/** Puts both Houses in recess from firstWeekStart to the end of the current week. */
export function addRecess(state, firstWeekStart = CURRENT_WEEK_START) {
  for (const house of ['commons', 'lords']) {
    state.nonSittingPeriods.push({
      house,
      startDate: firstWeekStart,
      endDate: getWeekEnd(CURRENT_WEEK_START),
    });
  }
}

/** Adds a quorate division that the Ayes win. Its voters are sample members, unless `fields` lists others. */
export function addDecidedDivision(state, fields) {
  return addDivision(state, { ayeIds: [80_001], noIds: [80_002], ayeCount: 300, noCount: 250, ...fields });
}
