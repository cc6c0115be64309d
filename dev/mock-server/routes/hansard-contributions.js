import { HOUSES } from '@/constants/houses';
import { compareStrings } from '@/lib/collections';
import { HttpError } from '../http-error';
import { findMember, formatParty, formatTimestamp } from '../member-format';
import { selectPage } from '../paging';
import { getSampleSpeeches } from '../sample-speeches';

const PARAMETER_PREFIX = 'queryParameters.';
const SEARCH_PARAMETERS = [
  'memberId',
  'searchTerm',
  'house',
  'startDate',
  'endDate',
  'orderBy',
  'skip',
  'take',
];
const PREVIEW_LENGTH = 255;

export const service = 'hansard';

/** `addedSpeeches` holds the results of addSpeech. With hasSampleSpeeches false, only those are served. */
export function createState() {
  return { addedSpeeches: [], hasSampleSpeeches: true };
}

function listSpeeches(state) {
  return state.addedSpeeches.concat(state.hasSampleSpeeches ? getSampleSpeeches(state.today) : []);
}

function formatAttribution(state, { memberId, attribution }) {
  const member = findMember(state, memberId);
  const qualifiers = [member.constituencyName, formatParty(state, member).abbreviation].filter(Boolean);
  return attribution ?? [member.name, ...qualifiers.map((qualifier) => `(${qualifier})`)].join(' ');
}

function formatSearchRow(state, speech) {
  const { name } = findMember(state, speech.memberId);
  return {
    MemberName: name,
    MemberId: speech.memberId,
    AttributedTo: formatAttribution(state, speech),
    ContributionExtId: speech.id,
    ContributionText: speech.html.slice(0, PREVIEW_LENGTH),
    ContributionTextFull: speech.html,
    Timecode: null,
    DebateSection: speech.debateTitle,
    DebateSectionExtId: speech.debateId,
    SittingDate: formatTimestamp(speech.date),
    Section: speech.section,
    House: HOUSES[speech.house].name,
  };
}

function searchSpeeches({ query, state }) {
  const [memberId, searchTerm = '', house, startDate, endDate, , skip, take] = SEARCH_PARAMETERS.map(
    (name) => query[PARAMETER_PREFIX + name],
  );
  // The service matches each word separately, not the phrase.
  const words = searchTerm.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];
  const speeches = listSpeeches(state)
    .filter(
      (speech) =>
        (!memberId || speech.memberId === Number(memberId)) &&
        (!house || HOUSES[speech.house].name === house) &&
        (!startDate || speech.date >= startDate) &&
        (!endDate || speech.date <= endDate) &&
        words.every((word) => speech.html.toLowerCase().includes(word)),
    )
    .sort((first, second) => compareStrings(second.date, first.date));

  return {
    SearchTerms: words,
    SpokenResultCount: 0,
    Results: selectPage(speeches, { skip, take, defaultTake: 20 }).map((row) => formatSearchRow(state, row)),
    TotalResultCount: speeches.length,
  };
}

function getDebate({ params, state }) {
  const speeches = listSpeeches(state).filter(({ debateId }) => debateId === params.debateSectionExtId);
  if (speeches.length === 0) throw new HttpError(404);
  const [{ debateId, debateTitle, date, section, house }] = speeches;
  return {
    Overview: {
      ExtId: debateId,
      Title: debateTitle,
      Date: formatTimestamp(date),
      Location: section,
      House: HOUSES[house].name,
    },
    Navigator: [],
    Items: speeches.map((speech) => ({
      ItemType: 'Contribution',
      MemberId: speech.memberId,
      AttributedTo: formatAttribution(state, speech),
      Value: speech.html,
      ExternalId: speech.id,
    })),
    ChildDebates: [],
  };
}

export const routes = [
  {
    path: '/search/contributions/{contributionType}.json',
    parameters: SEARCH_PARAMETERS.map((name) => PARAMETER_PREFIX + name),
    respond: searchSpeeches,
  },
  { path: '/debates/debate/{debateSectionExtId}.json', parameters: [], respond: getDebate },
];
