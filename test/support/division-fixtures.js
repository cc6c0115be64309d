import { parseCommonsDivision } from '@/api/commons-votes';
import { parseLordsDivision } from '@/api/lords-votes';
import { loadSnapshotRoster } from '@/store/snapshot';
import { buildMockDivision } from '../../dev/mock-server/division-records';
import { formatCommonsDivision } from '../../dev/mock-server/routes/commons-votes';
import { formatLordsDivision } from '../../dev/mock-server/routes/lords-votes';
import { buildSnapshotRoster } from './snapshot-roster';
import { TEST_TODAY } from './test-time';

const rosterRecord = loadSnapshotRoster();

export const ROSTER = buildSnapshotRoster();

/** Returns the wire body for the mock division `fields`; see dev/mock-server/division-records.js. */
export function buildDivisionBody({ house = 'commons', ...fields }) {
  const defaults = { id: 1, house, number: 1, date: TEST_TODAY, title: 'Sample Bill: Third Reading' };
  const formatDivision = house === 'commons' ? formatCommonsDivision : formatLordsDivision;
  return formatDivision(rosterRecord, buildMockDivision({ ...defaults, ...fields }));
}

/** Returns the parsed division record for the mock division `fields`. */
export function buildDivision(fields) {
  const parseDivision = fields.house === 'lords' ? parseLordsDivision : parseCommonsDivision;
  return parseDivision(buildDivisionBody(fields));
}
