import * as v from 'valibot';
import {
  ColorSchema,
  CountSchema,
  createLabelSchema,
  DateSchema,
  IdSchema,
  OptionalTextSchema,
  parseBody,
} from './schema';

const CandidateSchema = v.object({
  name: createLabelSchema('Name not listed'),
  rankOrder: v.nullable(CountSchema),
  votes: CountSchema,
  party: v.nullish(v.object({ id: IdSchema, name: OptionalTextSchema, backgroundColour: ColorSchema })),
});

const ElectionResultSchema = v.object({
  value: v.object({
    electionDate: DateSchema,
    isGeneralElection: v.boolean(),
    majority: CountSchema,
    turnout: v.pipe(CountSchema, v.minValue(1)),
    candidates: v.nullable(v.pipe(v.array(CandidateSchema), v.nonEmpty())),
  }),
});

function convertCandidate({ name, votes, party }) {
  return {
    name,
    voteCount: votes,
    party: party?.name ? { id: party.id, name: party.name, color: party.backgroundColour } : null,
  };
}

/**
 * Returns `{ date, isByElection, majority, validVoteCount, candidates }`, with candidates in rank order, or null
 * when a rank is missing. A complete list gives the majority, because the published figure can be mistyped.
 */
export function parseElectionResult(body) {
  const { value } = parseBody(ElectionResultSchema, body, 'Election result');
  const ranked = [...(value.candidates ?? [])].sort((first, second) => first.rankOrder - second.rankOrder);
  const isComplete =
    ranked.length > 1 && ranked.every(({ rankOrder }, index) => rankOrder !== null && rankOrder <= index + 1);

  return {
    date: value.electionDate,
    isByElection: !value.isGeneralElection,
    majority: isComplete ? ranked[0].votes - ranked[1].votes : value.majority,
    validVoteCount: value.turnout,
    candidates: isComplete ? ranked.map(convertCandidate) : null,
  };
}

export async function fetchMemberElectionResult(http, memberId, { signal } = {}) {
  const body = await http.getJson('members', `/Members/${memberId}/LatestElectionResult`, { signal });
  return parseElectionResult(body);
}
