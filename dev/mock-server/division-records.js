import { PARTY_IDS } from '@/constants/parties';
import { indexByKey } from '@/lib/collections';
import { compareDivisions } from '@/lib/division';
import { HttpError } from './http-error';

/**
 * A mock division is `{ id, house, number, date, title, ayeCount, noCount, ayeIds, noIds, ayeTellerIds, noTellerIds,
 * proxyNames, partyIds }`. Tellers are in neither ayeIds nor noIds. proxyNames and partyIds are keyed by member id;
 * partyIds holds a party on the day that differs from the member's current one.
 */

const FIRST_ADDED_ID = 900_000;

/** Returns the members of `house` on `date`. */
export function listSittingMembers(members, { house, date }) {
  return members.filter(
    (member) => member.house === house && member.startDate <= date && (member.endDate ?? date) >= date,
  );
}

/** Fills in the optional fields. The counts default to the official method: only the Lords count their tellers. */
export function buildMockDivision({
  ayeIds = [],
  noIds = [],
  ayeTellerIds = [],
  noTellerIds = [],
  ...fields
}) {
  const countTellers = (tellerIds) => (fields.house === 'lords' ? tellerIds.length : 0);
  return {
    ayeIds,
    noIds,
    ayeTellerIds,
    noTellerIds,
    ayeCount: ayeIds.length + countTellers(ayeTellerIds),
    noCount: noIds.length + countTellers(noTellerIds),
    proxyNames: {},
    partyIds: {},
    ...fields,
  };
}

/** Adds a mock division with the given `fields` to `state`, and returns it. By default it is the newest. */
export function addDivision(state, { house = 'commons', ...fields } = {}) {
  const divisions = state.divisions[house];
  const division = buildMockDivision({
    id: FIRST_ADDED_ID + divisions.length,
    house,
    number: (divisions[0]?.number ?? 0) + 1,
    date: state.today,
    title: 'Sample Transport Bill: Third Reading',
    ...fields,
  });
  divisions.push(division);
  divisions.sort(compareDivisions);
  return division;
}

/** Returns `{ isAye, isNo, isTeller }`, or null when the member took no part. A teller counts for their side. */
export function findMockVote(division, memberId) {
  const isAyeTeller = division.ayeTellerIds.includes(memberId);
  const isNoTeller = division.noTellerIds.includes(memberId);
  const isAye = isAyeTeller || division.ayeIds.includes(memberId);
  const isNo = isNoTeller || division.noIds.includes(memberId);
  return isAye || isNo ? { isAye, isNo, isTeller: isAyeTeller || isNoTeller } : null;
}

/** Returns the division with the path parameter `id`, or throws a 404. */
export function findDivision(divisions, id) {
  const division = divisions.find((candidate) => candidate.id === Number(id));
  if (!division) throw new HttpError(404);
  return division;
}

/** Applies the filters that both Votes services share. Every value is a query string or undefined. */
export function filterDivisions(divisions, { searchTerm, memberId, includeTellers, startDate, endDate }) {
  const hasVoted = (division) => {
    const vote = findMockVote(division, Number(memberId));
    return vote !== null && (!vote.isTeller || includeTellers === 'true');
  };
  return divisions.filter(
    (division) =>
      (!startDate || division.date >= startDate) &&
      (!endDate || division.date <= endDate) &&
      (!searchTerm || division.title.toLowerCase().includes(searchTerm.toLowerCase())) &&
      (!memberId || hasVoted(division)),
  );
}

/** Returns `getVoter(division, memberId)`, which gives the member record and the `party` on the day. */
export function createVoterLookup(state) {
  const membersById = indexByKey(state.members);
  return (division, memberId) => {
    const member = membersById.get(memberId) ?? {
      id: memberId,
      name: 'Sample Former Member',
      partyId: PARTY_IDS.independent,
    };
    const partyId = division.partyIds[memberId] ?? member.partyId;
    return { ...member, party: state.parties.find(({ id }) => id === partyId) };
  };
}
