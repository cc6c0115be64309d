import { HOUSES } from '@/constants/houses';
import { compareStrings, groupByKey } from './collections';
import { formatShortDate } from './date';
import { joinDetails } from './format';

/**
 * summary:  { id, house, number, date, title, ayeCount, noCount, result, isProvisional }
 * division: summary + { motionText, parties: [{ name, color }], voterGroups, proxies: [{ memberId, proxyName }] }
 * group:    { partyName, vote, memberIds, names }, where names[index] belongs to memberIds[index]
 *
 * The counts are the official figures. A provisional division has none: its counts are counts of names, its number
 * is null, it lists no tellers or non-voters, and its parties are those of the snapshot's date.
 */

// The quorum of 40 includes four tellers and the Chair, who are not in the Commons' figures.
const COMMONS_MIN_VOTE_COUNT = 35;
const LORDS_MIN_VOTE_COUNT = 30;
const CLOSURE_MIN_AYE_COUNT = 100;

const CLOSURE_TITLE = /(^|[:(–-] ?)(closure( motion)?|motion for closure)\)?($|:)|question be now put/i;
const BARE_BILL_TITLE = /\bBill( \[HL\])?$/;
const LEGISLATION_TITLE = /\bBill\b|\b(Regulations|Order|Rules) \d{4}\b/;

const AYE_LOBBY_VOTES = ['aye', 'both', 'teller_aye'];
const NO_LOBBY_VOTES = ['no', 'both', 'teller_no'];

export const isClosureMotion = ({ house, title }) => house === 'commons' && CLOSURE_TITLE.test(title);

export const isTellerVote = (vote) => vote === 'teller_aye' || vote === 'teller_no';

/** Returns whether `vote` supports `side` ('aye' or 'no'), as a voter or a teller. */
export const isVoteForSide = (vote, side) =>
  (side === 'aye' ? AYE_LOBBY_VOTES : NO_LOBBY_VOTES).includes(vote);

function isInquorate({ house, title, ayeCount, noCount }) {
  const voteCount = ayeCount + noCount;
  if (house === 'commons') return voteCount < COMMONS_MIN_VOTE_COUNT;
  return voteCount < LORDS_MIN_VOTE_COUNT && LEGISLATION_TITLE.test(title);
}

/** Returns 'aye', 'no', 'tied', 'threshold_not_met' or 'inquorate' for `{ house, title, ayeCount, noCount }`. */
export function computeDivisionResult(summary) {
  const { ayeCount, noCount } = summary;
  if (isInquorate(summary)) return 'inquorate';
  if (ayeCount === noCount) return 'tied';
  if (ayeCount < noCount) return 'no';
  return isClosureMotion(summary) && ayeCount < CLOSURE_MIN_AYE_COUNT ? 'threshold_not_met' : 'aye';
}

export function getDivisionSummary({
  id,
  house,
  number,
  date,
  title,
  ayeCount,
  noCount,
  result,
  isProvisional,
}) {
  return { id, house, number, date, title, ayeCount, noCount, result, isProvisional };
}

/** Orders divisions newest first. Ids are not strictly chronological, so they only order unnumbered divisions. */
export function compareDivisions(first, second) {
  return (
    compareStrings(second.date, first.date) ||
    (second.number ?? 0) - (first.number ?? 0) ||
    second.id - first.id
  );
}

/** Converts `[{ memberId, name, partyName, vote }]` to voterGroups, which stores each party and vote once. */
export function groupVoters(voters) {
  return [...groupByKey(voters, ({ partyName, vote }) => `${vote} ${partyName}`).values()].map((group) => ({
    partyName: group[0].partyName,
    vote: group[0].vote,
    memberIds: group.map(({ memberId }) => memberId),
    names: group.map(({ name }) => name),
  }));
}

/** The inverse of groupVoters. */
export function ungroupVoters(voterGroups) {
  return voterGroups.flatMap(({ partyName, vote, memberIds, names }) =>
    memberIds.map((memberId, index) => ({ memberId, name: names[index], partyName, vote })),
  );
}

/** Returns 'aye', 'no', 'both', 'teller_aye', 'teller_no' or 'absent'. Screens use getDisplayedVote. */
export function getMemberVote(division, memberId) {
  return division.voterGroups.find(({ memberIds }) => memberIds.includes(memberId))?.vote ?? 'absent';
}

/** True when `division` lists its non-voters and memberId is not one of them. */
function isMissingFromNonVoters({ voterGroups }, memberId) {
  const nonVoterIds = voterGroups
    .filter(({ vote }) => vote === 'absent')
    .flatMap(({ memberIds }) => memberIds);
  return nonVoterIds.length > 0 && !nonVoterIds.includes(memberId);
}

/**
 * Returns the vote of a roster `member`, or null when they were not a member of that House on the day. A member
 * whom a provisional division does not name may have been a teller, so their vote is 'unknown'. One whom even the
 * non-voters omit may have left since the roster was saved, and is 'unlisted'.
 */
export function getDisplayedVote(division, member) {
  const vote = getMemberVote(division, member.id);
  if (vote !== 'absent') return vote;
  // A membership starts on polling day, before the result is declared, and can end before that day's divisions.
  const isInMembership =
    member.startDate < division.date && !(member.endDate && member.endDate <= division.date);
  if (member.house !== division.house || !isInMembership) return null;
  if (division.isProvisional) return 'unknown';
  return isMissingFromNonVoters(division, member.id) ? 'unlisted' : 'absent';
}

export function getVoteLabel(vote, house) {
  const { ayeLabel, noLabel } = HOUSES[house];
  return {
    aye: ayeLabel,
    no: noLabel,
    both: 'Voted in both lobbies',
    teller_aye: `${ayeLabel} (teller)`,
    teller_no: `${noLabel} (teller)`,
    teller: 'Teller',
    absent: 'No vote recorded',
    unknown: 'Not known offline',
    unlisted: 'Not listed',
  }[vote];
}

export function getResultLabel({ house, result }) {
  const { ayeLabel, noLabel } = HOUSES[house];
  return {
    aye: `${ayeLabel} wins`,
    no: `${noLabel} wins`,
    tied: 'Tied',
    threshold_not_met: `Not carried: closure needs ${CLOSURE_MIN_AYE_COUNT} Ayes`,
    inquorate: 'Too few voted to decide',
  }[result];
}

/** A Lords title is often only a bill's name, and its result must not be read as the fate of that bill. */
export function getTitleNote({ house, title }) {
  return house === 'lords' && BARE_BILL_TITLE.test(title) ? 'One vote during this bill’s passage' : null;
}

/** '2 Sep 2026 · Division 64 · ID 2416' */
export function formatDivisionDetails({ id, number, date }) {
  return joinDetails(formatShortDate(date), number && `Division ${number}`, `ID ${id}`);
}

/** Returns the division's page on Parliament's website. */
export function getDivisionUrl({ house, id }) {
  return `https://votes.parliament.uk/votes/${house}/division/${id}`;
}
