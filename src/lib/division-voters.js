import { SPEAKER_PARTY_IDS, UNALIGNED_PARTY_IDS, UNKNOWN_PARTY } from '@/constants/parties';
import { compareStrings, groupByKey, indexByKey } from './collections';
import { getDisplayedVote, isTellerVote, isVoteForSide, ungroupVoters } from './division';
import { getNonVotingReason } from './non-voting-reason';
import { foldText } from './search-text';

/** voter: { id, house, name, sortName, party, constituencyName, vote, proxyName }, with the party on the day. */

// A division names its parties, and the Members API has no id for a former party or for the Deputy Speakers.
const FIRST_UNLISTED_PARTY_ID = 1_000_000;
const DEPUTY_SPEAKERS = { id: FIRST_UNLISTED_PARTY_ID - 1, name: 'Deputy Speaker', color: '#7a8793' };

const INDEPENDENT_GROUP_NAME = /\bindependent\b/i;

/** Returns why the members of a `party` from listVoters record no votes, or null for a party that votes. */
export function getPartyAbsenceReason(party) {
  return getNonVotingReason({ party, isDeputySpeaker: party.id === DEPUTY_SPEAKERS.id });
}

function resolveParties(division, roster) {
  const knownParties = indexByKey(
    [{ ...UNKNOWN_PARTY, color: null }, ...roster.parties, DEPUTY_SPEAKERS],
    ({ name }) => name,
  );
  return new Map(
    division.parties.map((party, index) => [
      party.name,
      knownParties.get(party.name) ?? { ...party, id: FIRST_UNLISTED_PARTY_ID + index },
    ]),
  );
}

/** A provisional division names only those who voted, so the roster supplies the other MPs. */
function listUnnamedMps(division, roster, namedVoters) {
  const namedIds = new Set(namedVoters.map(({ id }) => id));
  return roster.membersByHouse.commons
    .filter((member) => !namedIds.has(member.id) && getDisplayedVote(division, member) === 'unknown')
    .map(({ id, house, name, sortName, party, constituencyName, isDeputySpeaker }) => ({
      id,
      house,
      name,
      sortName,
      party: isDeputySpeaker ? DEPUTY_SPEAKERS : party,
      constituencyName,
      vote: 'unknown',
      proxyName: null,
    }));
}

/** Returns everyone who has a seat in `division`, in alphabetical order. A voter need not be in `roster`. */
export function listVoters(division, roster) {
  const { house } = division;
  const partiesByName = resolveParties(division, roster);
  const proxiesByMemberId = indexByKey(division.proxies, ({ memberId }) => memberId);

  const voters = ungroupVoters(division.voterGroups).map(({ memberId, name, partyName, vote }) => {
    const member = roster.membersById.get(memberId);
    const isSameMembership = member?.house === house && member.startDate <= division.date;
    return {
      id: memberId,
      house,
      name: isSameMembership ? member.name : name,
      sortName: isSameMembership ? member.sortName : foldText(name.slice(name.lastIndexOf(' '))),
      party: partiesByName.get(partyName),
      constituencyName: isSameMembership ? member.constituencyName : null,
      vote,
      proxyName: proxiesByMemberId.get(memberId)?.proxyName ?? null,
    };
  });
  if (division.isProvisional) voters.push(...listUnnamedMps(division, roster, voters));
  return voters.sort(
    (first, second) => compareStrings(first.sortName, second.sortName) || first.id - second.id,
  );
}

export const hasNoVote = ({ vote }) => vote === 'absent' || vote === 'unknown';

/** Returns whether `voter` is among the names counted for `side`. Only the Lords count their tellers. */
export function isCountedInLobby({ house, vote }, side) {
  return isVoteForSide(vote, side) && (house === 'lords' || !isTellerVote(vote));
}

export const countLobbyNames = (voters, side) =>
  voters.filter((voter) => isCountedInLobby(voter, side)).length;

/** Returns `[{ party, ayeCount, noCount, memberCount }]`, from the most votes to the fewest. */
export function computePartyBreakdown(voters) {
  return [...groupByKey(voters, ({ party }) => party.id).values()]
    .map((members) => ({
      party: members[0].party,
      ayeCount: countLobbyNames(members, 'aye'),
      noCount: countLobbyNames(members, 'no'),
      memberCount: members.length,
    }))
    .sort(
      (first, second) =>
        second.ayeCount + second.noCount - first.ayeCount - first.noCount ||
        Boolean(getPartyAbsenceReason(first.party)) - Boolean(getPartyAbsenceReason(second.party)) ||
        second.memberCount - first.memberCount ||
        compareStrings(first.party.name, second.party.name),
    );
}

function isPoliticalParty({ id, name }) {
  const isUnaligned = [...UNALIGNED_PARTY_IDS, ...SPEAKER_PARTY_IDS, DEPUTY_SPEAKERS.id].includes(id);
  return !isUnaligned && !INDEPENDENT_GROUP_NAME.test(name);
}

/**
 * Returns the voters on the smaller side of their own party. Tellers are never returned, because a whip may tell
 * for the other side so that a vote can be held. A provisional division lacks the parties on the day, so has none.
 */
export function listDissenters(division, voters) {
  if (division.isProvisional) return [];
  const minoritySides = new Map(
    computePartyBreakdown(voters)
      .filter(({ party, ayeCount, noCount }) => isPoliticalParty(party) && ayeCount !== noCount)
      .map(({ party, ayeCount, noCount }) => [party.id, ayeCount < noCount ? 'aye' : 'no']),
  );
  return voters.filter(({ party, vote }) => minoritySides.get(party.id) === vote);
}

const VOTE_FILTERS = {
  aye: (voter) => isCountedInLobby(voter, 'aye'),
  no: (voter) => isCountedInLobby(voter, 'no'),
  teller: ({ vote }) => isTellerVote(vote),
  absent: ({ vote }) => vote === 'absent',
  unknown: ({ vote }) => vote === 'unknown',
};

/** Returns `[{ value, voters }]` for each key of VOTE_FILTERS that selects a voter. */
export function listVoteFilters(voters) {
  return Object.entries(VOTE_FILTERS)
    .map(([value, isSelected]) => ({ value, voters: voters.filter(isSelected) }))
    .filter((filter) => filter.voters.length > 0);
}

/** Returns `{ title, voters }` for the route parameter `group`: a party id or 'dissenters'; else everyone. */
export function selectVoterGroup(division, voters, group) {
  if (group === 'dissenters') {
    return { title: 'Voted against most of their party', voters: listDissenters(division, voters) };
  }
  const partyVoters = voters.filter(({ party }) => String(party.id) === group);
  return partyVoters.length > 0
    ? { title: partyVoters[0].party.name, voters: partyVoters }
    : { title: 'How they voted', voters };
}
