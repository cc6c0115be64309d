import { createVoterLookup, filterDivisions, findDivision } from '../division-records';
import { formatTimestamp } from '../member-format';
import { selectPage } from '../paging';

const DEFAULT_PAGE_SIZE = 25;
const FILTER_NAMES = ['SearchTerm', 'MemberId', 'IncludeWhenMemberWasTeller', 'StartDate', 'EndDate'];

export const service = 'lordsVotes';

/** Returns the body of /Divisions/{id} for a mock division. */
export function formatLordsDivision(state, division) {
  const getVoter = createVoterLookup(state);
  const formatMembers = (memberIds) =>
    memberIds.map((memberId) => {
      const { name, peerageType, party } = getVoter(division, memberId);
      return {
        memberId,
        name,
        memberFrom: peerageType,
        party: party.name,
        partyColour: party.color?.slice(1) ?? null,
        partyAbbreviation: party.abbreviation,
      };
    });

  return {
    divisionId: division.id,
    date: formatTimestamp(division.date),
    number: division.number,
    title: division.title,
    authoritativeContentCount: division.ayeCount,
    authoritativeNotContentCount: division.noCount,
    isInquorate: false,
    amendmentMotionNotes:
      '<p>Sample text: a peer moved amendment 12, in clause 3, to leave out &ldquo;may&rdquo; and insert &ldquo;must&rdquo;. The House divided:</p>',
    contentTellers: formatMembers(division.ayeTellerIds),
    notContentTellers: formatMembers(division.noTellerIds),
    contents: formatMembers([...division.ayeIds, ...division.ayeTellerIds]),
    notContents: formatMembers([...division.noIds, ...division.noTellerIds]),
  };
}

function listMatches({ query, state }) {
  return filterDivisions(state.divisions.lords, {
    searchTerm: query.SearchTerm,
    memberId: query.MemberId,
    includeTellers: query.IncludeWhenMemberWasTeller,
    startDate: query.StartDate,
    endDate: query.EndDate,
  });
}

function searchDivisions({ query, state }) {
  return selectPage(listMatches({ query, state }), { ...query, defaultTake: DEFAULT_PAGE_SIZE }).map(
    (division) => formatLordsDivision(state, division),
  );
}

export const routes = [
  { path: '/Divisions/search', parameters: [...FILTER_NAMES, 'skip', 'take'], respond: searchDivisions },
  {
    path: '/Divisions/searchTotalResults',
    parameters: FILTER_NAMES,
    respond: (request) => listMatches(request).length,
  },
  {
    path: '/Divisions/{id}',
    parameters: [],
    respond: ({ params, state }) =>
      formatLordsDivision(state, findDivision(state.divisions.lords, params.id)),
  },
];
