import * as v from 'valibot';
import { DivisionTitleSchema } from './division-record';
import { HOUSE_NUMBERS } from './members';
import { buildOffsetPage } from './offset-page';
import { CountSchema, DateSchema, IdSchema, parseBody } from './schema';

const PAGE_SIZE = 20;

const VotingSchema = v.object({
  totalResults: CountSchema,
  items: v.array(
    v.object({
      value: v.object({
        id: IdSchema,
        date: DateSchema,
        divisionNumber: IdSchema,
        title: DivisionTitleSchema,
        inAffirmativeLobby: v.boolean(),
        inNegativeLobby: v.boolean(),
        actedAsTeller: v.boolean(),
      }),
    }),
  ),
});

function convertVote({ inAffirmativeLobby, inNegativeLobby, actedAsTeller }) {
  if (inAffirmativeLobby && inNegativeLobby) return 'both';
  if (inAffirmativeLobby) return actedAsTeller ? 'teller_aye' : 'aye';
  if (inNegativeLobby) return actedAsTeller ? 'teller_no' : 'no';
  return actedAsTeller ? 'teller' : 'absent';
}

/** Returns `{ votes: [{ division: { id, house, number, date, title }, vote }], totalCount }`. */
export function parsePeerVotes(body) {
  const { items, totalResults } = parseBody(VotingSchema, body, 'Member voting');
  const votes = items.map(({ value }) => ({
    division: {
      id: value.id,
      house: 'lords',
      number: value.divisionNumber,
      date: value.date,
      title: value.title,
    },
    vote: convertVote(value),
  }));
  return { votes, totalCount: totalResults };
}

/**
 * Returns `{ items, nextCursor, totalCount }` for pageNumber, counted from 1. The Members API serves this in small
 * rows, where the Lords Votes API would send 70 kB for each division.
 */
export async function fetchPeerVotePage(http, { memberId, pageNumber }, { signal } = {}) {
  const options = { params: { house: HOUSE_NUMBERS.lords, page: pageNumber }, signal };
  const { votes, totalCount } = parsePeerVotes(
    await http.getJson('members', `/Members/${memberId}/Voting`, options),
  );
  const page = buildOffsetPage(votes, { skip: (pageNumber - 1) * PAGE_SIZE, totalCount });
  return { ...page, nextCursor: page.nextCursor === null ? null : pageNumber + 1 };
}
