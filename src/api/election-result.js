import * as v from 'valibot';
import { ColorSchema, CountSchema, DateSchema, IdSchema, parseBody, TextSchema } from './schema';

const CandidateSchema = v.object({
  name: TextSchema,
  votes: CountSchema,
  party: v.nullish(v.object({ id: IdSchema, name: TextSchema, backgroundColour: ColorSchema })),
});

const ElectionResultSchema = v.object({
  value: v.object({
    electionDate: DateSchema,
    isGeneralElection: v.boolean(),
    candidates: v.pipe(v.array(CandidateSchema), v.nonEmpty()),
  }),
});

/**
 * Returns `{ date, isByElection, majority, validVoteCount, candidates }`, with candidates by descending voteCount.
 * The majority is computed from the votes because the published figure can contain a typing error.
 */
export function parseElectionResult(body) {
  const { value } = parseBody(ElectionResultSchema, body, 'Election result');
  const candidates = value.candidates
    .map(({ name, votes, party }) => ({
      name,
      voteCount: votes,
      party: party ? { id: party.id, name: party.name, color: party.backgroundColour } : null,
    }))
    .sort((first, second) => second.voteCount - first.voteCount);

  return {
    date: value.electionDate,
    isByElection: !value.isGeneralElection,
    majority: candidates[0].voteCount - (candidates[1]?.voteCount ?? 0),
    validVoteCount: candidates.reduce((sum, { voteCount }) => sum + voteCount, 0),
    candidates,
  };
}

export async function fetchMemberElectionResult(http, memberId, { signal } = {}) {
  const body = await http.getJson('members', `/Members/${memberId}/LatestElectionResult`, { signal });
  return parseElectionResult(body);
}
