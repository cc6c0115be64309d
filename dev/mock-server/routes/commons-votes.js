import {
  createVoterLookup,
  filterDivisions,
  findDivision,
  findMockVote,
  listSittingMembers,
} from '../division-records';
import { HttpError } from '../http-error';
import { formatTimestamp } from '../member-format';
import { selectPage } from '../paging';
import { createSampleDivisions } from '../sample-divisions';

const MAX_PAGE_SIZE = 25;
const DEPUTY_SPEAKER_PARTY = { name: 'Deputy Speaker', abbreviation: null, color: null };

const prefixName = (name) => `queryParameters.${name}`;
const FILTER_NAMES = ['searchTerm', 'memberId', 'includeWhenMemberWasTeller', 'startDate', 'endDate'].map(
  prefixName,
);
const PAGE_NAMES = [...FILTER_NAMES, prefixName('skip'), prefixName('take')];

export const service = 'commonsVotes';

/** `divisions` is `{ commons, lords }`, each a list of mock divisions, newest first. See division-records.js. */
export function createState({ today }) {
  return {
    divisions: {
      commons: createSampleDivisions({ house: 'commons', today }),
      lords: createSampleDivisions({ house: 'lords', today }),
    },
  };
}

function formatMembers(division, memberIds, getVoter) {
  return memberIds.map((memberId) => {
    const voter = getVoter(division, memberId);
    const party = voter.isDeputySpeaker ? DEPUTY_SPEAKER_PARTY : voter.party;
    return {
      MemberId: memberId,
      Name: voter.name,
      Party: party.name,
      SubParty: voter.isCooperative ? 'Co-op' : null,
      PartyColour: party.color?.slice(1) ?? '000000',
      PartyAbbreviation: party.abbreviation,
      MemberFrom: voter.constituencyName,
      ProxyName: division.proxyNames[memberId] ?? null,
    };
  });
}

function formatSummary(division, getVoter) {
  const formatTellers = (tellerIds) =>
    tellerIds.length > 0 ? formatMembers(division, tellerIds, getVoter) : null;
  return {
    DivisionId: division.id,
    Date: formatTimestamp(division.date),
    Number: division.number,
    Title: division.title,
    AyeCount: division.ayeCount,
    NoCount: division.noCount,
    AyeTellers: formatTellers(division.ayeTellerIds),
    NoTellers: formatTellers(division.noTellerIds),
    Ayes: [],
    Noes: [],
    NoVoteRecorded: [],
  };
}

/** Returns the body of /division/{id}.json for a mock division. */
export function formatCommonsDivision(state, division) {
  const getVoter = createVoterLookup(state);
  const nonVoterIds = listSittingMembers(state.members, division)
    .map(({ id }) => id)
    .filter((memberId) => !findMockVote(division, memberId));
  return {
    ...formatSummary(division, getVoter),
    Ayes: formatMembers(division, division.ayeIds, getVoter),
    Noes: formatMembers(division, division.noIds, getVoter),
    NoVoteRecorded: formatMembers(division, nonVoterIds, getVoter),
  };
}

function listMatches({ query, state }) {
  return filterDivisions(state.divisions.commons, {
    searchTerm: query[prefixName('searchTerm')],
    memberId: query[prefixName('memberId')],
    includeTellers: query[prefixName('includeWhenMemberWasTeller')],
    startDate: query[prefixName('startDate')],
    endDate: query[prefixName('endDate')],
  });
}

function listPage({ query, state }) {
  return selectPage(listMatches({ query, state }), {
    skip: query[prefixName('skip')],
    take: query[prefixName('take')],
    defaultTake: MAX_PAGE_SIZE,
    maxTake: MAX_PAGE_SIZE,
  });
}

function searchDivisions({ query, state }) {
  const getVoter = createVoterLookup(state);
  return listPage({ query, state }).map((division) => formatSummary(division, getVoter));
}

function listMemberVotes({ query, state }) {
  const memberId = Number(query[prefixName('memberId')]);
  if (!memberId) throw new HttpError(400, 'queryParameters.memberId is required');
  const getVoter = createVoterLookup(state);
  return listPage({ query, state }).map((division) => {
    const { isAye, isNo, isTeller } = findMockVote(division, memberId);
    return {
      MemberId: memberId,
      MemberVotedAye: isAye,
      MemberVotedNo: isNo,
      MemberWasTeller: isTeller,
      PublishedDivision: formatSummary(division, getVoter),
    };
  });
}

export const routes = [
  { path: '/divisions.json/search', parameters: PAGE_NAMES, respond: searchDivisions },
  {
    path: '/divisions.json/searchTotalResults',
    parameters: FILTER_NAMES,
    respond: (request) => listMatches(request).length,
  },
  { path: '/divisions.json/membervoting', parameters: PAGE_NAMES, respond: listMemberVotes },
  {
    path: '/division/{id}.json',
    parameters: [],
    respond: ({ params, state }) =>
      formatCommonsDivision(state, findDivision(state.divisions.commons, params.id)),
  },
];
