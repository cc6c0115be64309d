import { filterDivisions, findMockVote } from '../division-records';
import { HttpError } from '../http-error';
import { findMember, formatTimestamp } from '../member-format';
import { selectPage } from '../paging';

const PAGE_SIZE = 20;
const HOUSES_BY_NUMBER = { 1: 'commons', 2: 'lords' };

export const service = 'members';

function formatVoteItem(division, memberId) {
  const { isAye, isNo, isTeller } = findMockVote(division, memberId);
  return {
    value: {
      house: division.house === 'commons' ? 1 : 2,
      id: division.id,
      inAffirmativeLobby: isAye,
      inNegativeLobby: isNo,
      actedAsTeller: isTeller,
      title: division.title,
      date: formatTimestamp(division.date),
      divisionNumber: division.number,
      numberInFavour: division.ayeCount,
      numberAgainst: division.noCount,
    },
  };
}

function listVotes({ params, query, state }) {
  const { id: memberId } = findMember(state, params.id);
  const house = HOUSES_BY_NUMBER[query.house];
  if (!house) throw new HttpError(400, `Invalid house=${query.house}, expected 1 or 2`);
  const divisions = filterDivisions(state.divisions[house], { memberId, includeTellers: 'true' });
  const page = selectPage(divisions, { skip: ((query.page ?? 1) - 1) * PAGE_SIZE, take: PAGE_SIZE });
  return {
    items: page.map((division) => formatVoteItem(division, memberId)),
    totalResults: divisions.length,
  };
}

export const routes = [{ path: '/Members/{id}/Voting', parameters: ['house', 'page'], respond: listVotes }];
