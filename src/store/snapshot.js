import { indexByKey } from '@/lib/collections';
import { decodeRoster } from '@/lib/roster';
import { decodeTable } from '@/lib/table';

// Each file is required on first use, so a screen evaluates only the data that it shows.

let emailsByMemberId;
let electionResultsByMemberId;

export function getSnapshotDate() {
  return require('@/data/metadata.json').asOf;
}

/** Returns the attribution sentences of the bundled data. */
export function getSnapshotCredits() {
  return require('@/data/metadata.json').credits;
}

export function loadSnapshotRoster() {
  return decodeRoster(require('@/data/roster.json'));
}

/** Returns `[{ id, name, onsCode, region, hexColumn, hexRow }]` in alphabetical order. */
export function loadSnapshotConstituencies() {
  const geographyById = indexByKey(decodeTable(require('@/data/constituency-geography.json')));
  return decodeTable(require('@/data/constituencies.json')).map((constituency) => ({
    ...geographyById.get(constituency.id),
    ...constituency,
  }));
}

export function getSnapshotEmail(memberId) {
  emailsByMemberId ??= new Map(require('@/data/emails.json'));
  return emailsByMemberId.get(memberId) ?? null;
}

/**
 * Returns `{ memberId, constituencyId, date, isByElection, majority, validVoteCount }` of the election that seated
 * `member`, or null. A result for another constituency or an earlier membership is not theirs to show.
 */
export function getSnapshotElectionResult(member) {
  electionResultsByMemberId ??= indexByKey(
    decodeTable(require('@/data/election-results.json')),
    ({ memberId }) => memberId,
  );
  const result = electionResultsByMemberId.get(member.id);
  return result?.constituencyId === member.constituencyId && result.date >= member.startDate ? result : null;
}
