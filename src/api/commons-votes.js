import * as v from 'valibot';
import { computeDivisionResult } from '@/lib/division';
import { buildTitleSearchTerm } from '@/lib/search-text';
import {
  buildDivisionRecord,
  DivisionTitleSchema,
  PartyNameSchema,
  VoterNameSchema,
} from './division-record';
import { ColorSchema, CountSchema, DateSchema, IdSchema, OptionalTextSchema, parseBody } from './schema';

/** The service silently clamps `take` to this value. */
export const COMMONS_VOTES_PAGE_SIZE = 25;

const MemberSchema = v.pipe(
  v.object({
    MemberId: IdSchema,
    Name: VoterNameSchema,
    Party: PartyNameSchema,
    PartyColour: ColorSchema,
    ProxyName: OptionalTextSchema,
  }),
  v.transform((member) => ({
    memberId: member.MemberId,
    name: member.Name,
    partyName: member.Party,
    partyColor: member.PartyColour,
    proxyName: member.ProxyName,
  })),
);

const SummarySchema = v.object({
  DivisionId: IdSchema,
  Date: DateSchema,
  Number: IdSchema,
  Title: DivisionTitleSchema,
  AyeCount: CountSchema,
  NoCount: CountSchema,
});

const TellerIdsSchema = v.nullish(v.array(v.object({ MemberId: IdSchema })), []);

const DivisionSchema = v.object({
  ...SummarySchema.entries,
  Ayes: v.array(MemberSchema),
  Noes: v.array(MemberSchema),
  AyeTellers: v.nullish(v.array(MemberSchema), []),
  NoTellers: v.nullish(v.array(MemberSchema), []),
  NoVoteRecorded: v.nullish(v.array(MemberSchema), []),
});

const MemberVotingSchema = v.array(
  v.object({
    MemberId: IdSchema,
    MemberVotedAye: v.boolean(),
    MemberVotedNo: v.boolean(),
    MemberWasTeller: v.boolean(),
    PublishedDivision: v.object({
      ...SummarySchema.entries,
      AyeTellers: TellerIdsSchema,
      NoTellers: TellerIdsSchema,
    }),
  }),
);

function convertSummary(division) {
  const summary = {
    id: division.DivisionId,
    house: 'commons',
    number: division.Number,
    date: division.Date,
    title: division.Title,
    ayeCount: division.AyeCount,
    noCount: division.NoCount,
    isProvisional: false,
  };
  return { ...summary, result: computeDivisionResult(summary) };
}

// The flags of a teller's row are undocumented, so the division's own teller lists take precedence.
function convertMemberVote({ MemberId, MemberVotedAye, MemberVotedNo, MemberWasTeller, PublishedDivision }) {
  const isListed = (tellers) => tellers.some((teller) => teller.MemberId === MemberId);
  if (isListed(PublishedDivision.AyeTellers)) return 'teller_aye';
  if (isListed(PublishedDivision.NoTellers)) return 'teller_no';
  if (MemberVotedAye && MemberVotedNo) return 'both';
  if (MemberVotedAye) return MemberWasTeller ? 'teller_aye' : 'aye';
  if (MemberVotedNo) return MemberWasTeller ? 'teller_no' : 'no';
  return MemberWasTeller ? 'teller' : 'absent';
}

/** Returns the division record of lib/division.js. */
export function parseCommonsDivision(body) {
  const division = parseBody(DivisionSchema, body, 'Commons division');
  return buildDivisionRecord({
    summary: convertSummary(division),
    motionText: null,
    lists: {
      ayes: division.Ayes,
      noes: division.Noes,
      ayeTellers: division.AyeTellers,
      noTellers: division.NoTellers,
      nonVoters: division.NoVoteRecorded,
    },
  });
}

export function parseCommonsDivisionPage(body) {
  return parseBody(v.array(SummarySchema), body, 'Commons divisions search').map(convertSummary);
}

export function parseCommonsMemberVotePage(body) {
  return parseBody(MemberVotingSchema, body, 'Commons member voting').map((row) => ({
    division: convertSummary(row.PublishedDivision),
    vote: convertMemberVote(row),
  }));
}

function buildParams({ memberId, startDate, endDate, searchTerm, skip, take }) {
  return {
    'queryParameters.memberId': memberId,
    'queryParameters.includeWhenMemberWasTeller': memberId ? true : undefined,
    'queryParameters.startDate': startDate,
    'queryParameters.endDate': endDate,
    'queryParameters.searchTerm': searchTerm ? buildTitleSearchTerm(searchTerm) : undefined,
    'queryParameters.skip': skip,
    'queryParameters.take': take,
  };
}

export async function fetchCommonsDivision(http, divisionId, { signal } = {}) {
  return parseCommonsDivision(await http.getJson('commonsVotes', `/division/${divisionId}.json`, { signal }));
}

/** Returns summaries, newest first. `filters` is `{ startDate, endDate, searchTerm, skip, take }`, all optional. */
export async function fetchCommonsDivisionPage(http, filters, { signal } = {}) {
  const params = buildParams({ take: COMMONS_VOTES_PAGE_SIZE, ...filters });
  return parseCommonsDivisionPage(
    await http.getJson('commonsVotes', '/divisions.json/search', { params, signal }),
  );
}

/** Counts the divisions in `{ startDate, endDate }`; with `memberId`, those where that MP voted or was a teller. */
export async function fetchCommonsDivisionCount(http, filters, { signal } = {}) {
  const params = buildParams(filters);
  const body = await http.getJson('commonsVotes', '/divisions.json/searchTotalResults', { params, signal });
  return parseBody(CountSchema, body, 'Commons division count');
}

/** Returns `[{ division, vote }]` for `filters.memberId`, newest first. A division that they missed has no row. */
export async function fetchCommonsMemberVotePage(http, filters, { signal } = {}) {
  const params = buildParams({ take: COMMONS_VOTES_PAGE_SIZE, ...filters });
  return parseCommonsMemberVotePage(
    await http.getJson('commonsVotes', '/divisions.json/membervoting', { params, signal }),
  );
}
