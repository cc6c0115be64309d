import { ApiError } from '@/api/api-error';
import {
  COMMONS_VOTES_PAGE_SIZE,
  fetchCommonsDivisionCount,
  fetchCommonsDivisionPage,
  fetchCommonsMemberVotePage,
} from '@/api/commons-votes';
import { fetchPeerVotePage } from '@/api/peer-votes';
import { addDaysToDate } from '@/lib/date';
import { compareDivisions } from '@/lib/division';

/**
 * An MP's history has two periods. In 'membership', their current or last continuous one, every division is listed
 * and joined with their votes. In 'earlier', only the votes that they cast are listed, as there may be gaps in
 * their service.
 */
const FIRST_MP_CURSOR = { period: 'membership', skip: 0 };
const FIRST_EARLIER_CURSOR = { period: 'earlier', skip: 0 };
const FIRST_PEER_CURSOR = 1;

const isFullPage = (rows) => rows.length >= COMMONS_VOTES_PAGE_SIZE;
const advanceCursor = ({ period, skip }, rows) => ({ period, skip: skip + rows.length });

// On their last day, a member may have left before the division.
const isKnownToSit = ({ endDate, confirmedDate }, date) => date !== endDate && date <= confirmedDate;

/** Throws unless the count route agrees. A faulty empty list would show every division as "No vote recorded". */
async function verifyNoVotes(http, filters, options) {
  const votedCount = await fetchCommonsDivisionCount(http, filters, options);
  if (votedCount > 0) {
    throw new ApiError(`Member voting returned 0 rows, expected votedCount=${votedCount}`, {
      kind: 'malformed',
    });
  }
}

/** Returns a Map from division id to vote that covers `divisions`, so a missing id is a missed division. */
async function fetchCoveringVotes(http, { memberId, searchTerm, divisions }, options) {
  const dates = divisions.map(({ date }) => date).sort();
  const filters = { memberId, searchTerm, startDate: dates[0], endDate: dates[dates.length - 1] };
  const votesByDivisionId = new Map();

  for (let skip = 0; divisions.some(({ id }) => !votesByDivisionId.has(id));) {
    const rows = await fetchCommonsMemberVotePage(http, { ...filters, skip }, options);
    rows.forEach(({ division, vote }) => votesByDivisionId.set(division.id, vote));
    if (!isFullPage(rows)) break;
    skip += rows.length;
  }
  if (divisions.length > 0 && votesByDivisionId.size === 0) await verifyNoVotes(http, filters, options);
  return votesByDivisionId;
}

async function fetchMembershipPage(http, { member, searchTerm, cursor }, options) {
  // A membership is dated from polling day, but the result is declared after that day's divisions.
  const startDate = addDaysToDate(member.startDate, 1);
  const filters = { startDate, endDate: member.endDate, searchTerm, skip: cursor.skip };
  const divisions = await fetchCommonsDivisionPage(http, filters, options);
  const votes = await fetchCoveringVotes(http, { memberId: member.id, searchTerm, divisions }, options);

  const items = divisions
    .map((division) => ({ division, vote: votes.get(division.id) ?? 'absent' }))
    .filter(({ division, vote }) => vote !== 'absent' || isKnownToSit(member, division.date));
  return {
    items,
    nextCursor: isFullPage(divisions) ? advanceCursor(cursor, divisions) : FIRST_EARLIER_CURSOR,
  };
}

async function fetchEarlierPage(http, { member, searchTerm, cursor }, options) {
  const filters = { memberId: member.id, endDate: member.startDate, searchTerm, skip: cursor.skip };
  const items = await fetchCommonsMemberVotePage(http, filters, options);
  return { items, nextCursor: isFullPage(items) ? advanceCursor(cursor, items) : null };
}

async function fetchMpVotePage(http, request, options) {
  const fetchPage = request.cursor.period === 'membership' ? fetchMembershipPage : fetchEarlierPage;
  const { items, nextCursor } = await fetchPage(http, request, options);
  // A list with no rows cannot be scrolled to request its next page.
  if (items.length === 0 && nextCursor)
    return fetchMpVotePage(http, { ...request, cursor: nextCursor }, options);
  return {
    items: items.sort((first, second) => compareDivisions(first.division, second.division)),
    nextCursor,
  };
}

/**
 * Returns `{ items: [{ division, vote }], nextCursor }`, newest first. A null `cursor` selects the first page.
 * A peer's history has only the votes that they cast, and ignores searchTerm.
 */
export function fetchVoteHistoryPage(http, { member, searchTerm, cursor }, options) {
  return member.house === 'lords'
    ? fetchPeerVotePage(http, { memberId: member.id, pageNumber: cursor ?? FIRST_PEER_CURSOR }, options)
    : fetchMpVotePage(http, { member, searchTerm, cursor: cursor ?? FIRST_MP_CURSOR }, options);
}
