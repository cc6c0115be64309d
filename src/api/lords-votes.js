import * as v from 'valibot';
import { computeDivisionResult } from '@/lib/division';
import { convertHtmlToText } from '@/lib/html-text';
import { buildTitleSearchTerm } from '@/lib/search-text';
import {
  buildDivisionRecord,
  DivisionTitleSchema,
  PartyNameSchema,
  VoterNameSchema,
} from './division-record';
import { ColorSchema, CountSchema, DateSchema, IdSchema, OptionalTextSchema, parseBody } from './schema';

/** Every search row holds the full member lists, about 70 kB, so a page is small. */
export const LORDS_VOTES_PAGE_SIZE = 5;

// A motion can quote pages of amendments, which would take a saved division above 25 kB.
const MAX_MOTION_LENGTH = 1_500;

const MemberSchema = v.pipe(
  v.object({ memberId: IdSchema, name: VoterNameSchema, party: PartyNameSchema, partyColour: ColorSchema }),
  v.transform(({ memberId, name, party, partyColour }) => ({
    memberId,
    name,
    partyName: party,
    partyColor: partyColour,
    proxyName: null,
  })),
);

const DivisionFieldsSchema = v.object({
  divisionId: IdSchema,
  date: DateSchema,
  number: IdSchema,
  title: DivisionTitleSchema,
  authoritativeContentCount: CountSchema,
  authoritativeNotContentCount: CountSchema,
  isInquorate: v.nullish(v.boolean(), false),
  amendmentMotionNotes: OptionalTextSchema,
  contents: v.nullable(v.array(MemberSchema)),
  notContents: v.nullable(v.array(MemberSchema)),
  contentTellers: v.nullish(v.array(MemberSchema), []),
  notContentTellers: v.nullish(v.array(MemberSchema), []),
});

// A lobby's list may be null only when that lobby has no votes.
const DivisionSchema = v.pipe(
  DivisionFieldsSchema,
  v.check((division) => division.contents !== null || division.authoritativeContentCount === 0),
  v.check((division) => division.notContents !== null || division.authoritativeNotContentCount === 0),
);

function convertMotion(html) {
  const text = convertHtmlToText(html ?? '').replace(/\s*The (House|Committee) divided[:.]?$/, '');
  return text.length > MAX_MOTION_LENGTH ? `${text.slice(0, MAX_MOTION_LENGTH).trimEnd()}…` : text || null;
}

function convertDivision(division) {
  const summary = {
    id: division.divisionId,
    house: 'lords',
    number: division.number,
    date: division.date,
    title: division.title,
    ayeCount: division.authoritativeContentCount,
    noCount: division.authoritativeNotContentCount,
    isProvisional: false,
  };
  return buildDivisionRecord({
    summary: { ...summary, result: division.isInquorate ? 'inquorate' : computeDivisionResult(summary) },
    motionText: convertMotion(division.amendmentMotionNotes),
    lists: {
      ayes: division.contents ?? [],
      noes: division.notContents ?? [],
      ayeTellers: division.contentTellers,
      noTellers: division.notContentTellers,
      nonVoters: [],
    },
  });
}

/** Returns the division record of lib/division.js. */
export function parseLordsDivision(body) {
  return convertDivision(parseBody(DivisionSchema, body, 'Lords division'));
}

export function parseLordsDivisionPage(body) {
  return parseBody(v.array(DivisionSchema), body, 'Lords divisions search').map(convertDivision);
}

function buildParams({ memberId, startDate, endDate, searchTerm, skip, take }) {
  return {
    MemberId: memberId,
    IncludeWhenMemberWasTeller: memberId ? true : undefined,
    StartDate: startDate,
    EndDate: endDate,
    SearchTerm: searchTerm ? buildTitleSearchTerm(searchTerm) : undefined,
    skip,
    take,
  };
}

export async function fetchLordsDivision(http, divisionId, { signal } = {}) {
  return parseLordsDivision(await http.getJson('lordsVotes', `/Divisions/${divisionId}`, { signal }));
}

/** Returns whole divisions, newest first. `filters` is `{ startDate, endDate, searchTerm, skip, take }`. */
export async function fetchLordsDivisionPage(http, filters, { signal } = {}) {
  const params = buildParams({ take: LORDS_VOTES_PAGE_SIZE, ...filters });
  return parseLordsDivisionPage(await http.getJson('lordsVotes', '/Divisions/search', { params, signal }));
}

/** Counts the divisions in `{ startDate, endDate }`; with `memberId`, those where that peer voted or was a teller. */
export async function fetchLordsDivisionCount(http, filters, { signal } = {}) {
  const params = buildParams(filters);
  const body = await http.getJson('lordsVotes', '/Divisions/searchTotalResults', { params, signal });
  return parseBody(CountSchema, body, 'Lords division count');
}
