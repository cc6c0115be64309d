import { compareStrings, indexByKey } from './collections';
import { decodeTable, encodeTable } from './table';

/**
 * A roster record is `{ asOf, parties, members }`.
 *
 * party:  { id, name, abbreviation, color, isGovernment }
 * member: { id, house, name, sortName, partyId, isCooperative, constituencyId, constituencyName, peerageType,
 *           startDate, endDate, status, isDeputySpeaker }
 *
 * `status` is 'active', 'leave', 'suspended', 'disqualified', 'inactive' or 'former'. `isDeputySpeaker` is true
 * only in the Commons, whose deputies do not vote.
 */

export function encodeRoster({ asOf, parties, members }) {
  return { asOf, parties: encodeTable(parties), members: encodeTable(members) };
}

export function decodeRoster({ asOf, parties, members }) {
  return { asOf, parties: decodeTable(parties), members: decodeTable(members) };
}

/** Throws unless every member has a listed party and every MP holds a different, listed constituency. */
export function validateRoster({ parties, members }, constituencies) {
  const partiesById = indexByKey(parties);
  const unassignedIds = new Set(constituencies.map(({ id }) => id));
  for (const { id, house, partyId, constituencyId } of members) {
    if (!partiesById.has(partyId)) throw new Error(`Member id=${id} has unknown partyId=${partyId}`);
    if (house === 'commons' && !unassignedIds.delete(constituencyId)) {
      throw new Error(`Member id=${id} has unknown or duplicate constituencyId=${constituencyId}`);
    }
  }
}

/**
 * Joins a roster record with the constituencies. Each member gains `party`, and each constituency gains `member`,
 * which is null for a vacancy. Members are in alphabetical order of sortName.
 */
export function indexRoster(record, constituencyRecords) {
  const partiesById = indexByKey(record.parties);
  const members = record.members
    .map((member) => ({ ...member, party: partiesById.get(member.partyId) }))
    .sort((first, second) => compareStrings(first.sortName, second.sortName) || first.id - second.id);
  const membersByHouse = {
    commons: members.filter(({ house }) => house === 'commons'),
    lords: members.filter(({ house }) => house === 'lords'),
  };
  const mpsByConstituencyId = indexByKey(membersByHouse.commons, ({ constituencyId }) => constituencyId);
  const constituencies = constituencyRecords.map((constituency) => ({
    ...constituency,
    member: mpsByConstituencyId.get(constituency.id) ?? null,
  }));

  return {
    asOf: record.asOf,
    parties: record.parties,
    partiesById,
    membersByHouse,
    membersById: indexByKey(members),
    constituencies,
    constituenciesById: indexByKey(constituencies),
    isDissolved: membersByHouse.commons.length === 0,
  };
}
