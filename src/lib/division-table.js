import { deduplicateByKey, indexByKey } from './collections';
import { compareDivisions, groupVoters, ungroupVoters } from './division';
import { decodeTable, encodeTable } from './table';

/**
 * The snapshot's format for divisions: `{ asOf, commons, lords }`. Each House is `{ parties, voters, divisions }`.
 * A member has one row in `voters` for each name and party that they voted under, and a division's `votes` string
 * has one character for each of those rows.
 */

const CODES_BY_VOTE = { aye: 'a', no: 'n', both: 'b', teller_aye: 'A', teller_no: 'N', absent: '-' };
const VOTES_BY_CODE = Object.fromEntries(Object.entries(CODES_BY_VOTE).map(([vote, code]) => [code, vote]));
const UNLISTED_CODE = '.';

const getVoterKey = ({ memberId, name, partyName }) => `${memberId} ${name} ${partyName}`;

function encodeHouse(divisions) {
  const voters = deduplicateByKey(
    divisions.flatMap(({ voterGroups }) => ungroupVoters(voterGroups)),
    getVoterKey,
  ).map(({ vote, ...voter }) => voter);

  const rows = [...divisions].sort(compareDivisions).map(({ voterGroups, parties, ...fields }) => {
    const votersByKey = indexByKey(ungroupVoters(voterGroups), getVoterKey);
    const codes = voters.map(
      (voter) => CODES_BY_VOTE[votersByKey.get(getVoterKey(voter))?.vote] ?? UNLISTED_CODE,
    );
    return { ...fields, votes: codes.join('') };
  });
  return {
    parties: deduplicateByKey(
      divisions.flatMap(({ parties }) => parties),
      ({ name }) => name,
    ),
    voters: encodeTable(voters),
    divisions: encodeTable(rows),
  };
}

/** Returns the contents of src/data/divisions.json for whole division records of either House. */
export function encodeDivisions({ asOf, divisions }) {
  return {
    asOf,
    commons: encodeHouse(divisions.filter(({ house }) => house === 'commons')),
    lords: encodeHouse(divisions.filter(({ house }) => house === 'lords')),
  };
}

/** Returns the division record for one row of `decodeTable(encodedHouse.divisions)`. */
export function decodeDivision(encodedHouse, { votes, ...fields }) {
  const voters = decodeTable(encodedHouse.voters).map(({ memberId, name, partyName }, index) => ({
    memberId,
    name,
    partyName,
    vote: VOTES_BY_CODE[votes[index]],
  }));
  const voterGroups = groupVoters(voters.filter(({ vote }) => vote));
  const partyNames = new Set(voterGroups.map(({ partyName }) => partyName));
  return { ...fields, parties: encodedHouse.parties.filter(({ name }) => partyNames.has(name)), voterGroups };
}
