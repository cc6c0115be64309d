import { COMMONS_SEAT_COUNT } from '@/constants/houses';
import { indexByKey } from '@/lib/collections';
import { validateRoster } from '@/lib/roster';

const MAX_SNAPSHOT_BYTES = 900_000;
// A few members publish no address or have no result yet. A lower fraction means that the service is faulty.
const MIN_COVERAGE_FRACTION = 0.8;

/** Throws unless there are 650 constituencies with a hex cell each, and every member has a party and a seat. */
export function validateMembership({ roster, constituencies, geography }) {
  const constituencyCount = indexByKey(constituencies).size;
  if (constituencyCount !== COMMONS_SEAT_COUNT || constituencies.length !== COMMONS_SEAT_COUNT) {
    throw new Error(
      `Found ${constituencies.length} constituencies with ${constituencyCount} distinct ids, expected ${COMMONS_SEAT_COUNT}`,
    );
  }

  const geographyById = indexByKey(geography);
  const occupiedCells = new Set();
  for (const { id, name } of constituencies) {
    const entry = geographyById.get(id);
    if (!entry)
      throw new Error(`Constituency id=${id} name=${name} has no row in constituency-geography.json`);
    const cell = `${entry.hexColumn},${entry.hexRow}`;
    if (occupiedCells.has(cell)) throw new Error(`Constituency id=${id} has duplicate hex cell=${cell}`);
    occupiedCells.add(cell);
  }

  validateRoster(roster, constituencies);
}

/** Throws if `records` covers too few of `members`. */
export function validateCoverage(recordName, records, members) {
  const minCount = Math.ceil(members.length * MIN_COVERAGE_FRACTION);
  if (records.length < minCount) {
    throw new Error(
      `Found ${recordName} for ${records.length} of ${members.length} members, expected at least ${minCount}`,
    );
  }
}

export function validateByteCount(byteCount) {
  if (byteCount > MAX_SNAPSHOT_BYTES) {
    throw new Error(`Snapshot has byteCount=${byteCount}, expected at most ${MAX_SNAPSHOT_BYTES}`);
  }
}
