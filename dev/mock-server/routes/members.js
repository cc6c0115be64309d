import { PARTY_IDS } from '@/constants/parties';
import { getSnapshotElectionResult, getSnapshotEmail, loadSnapshotRoster } from '@/store/snapshot';
import { HttpError } from '../http-error';
import { findMember, formatMemberItem, formatParty, formatTimestamp } from '../member-format';
import { selectPage } from '../paging';

const MAX_PAGE_SIZE = 20;
const HOUSES_BY_NUMBER = { 1: 'commons', 2: 'lords' };

export const service = 'members';

/** `members` holds the snapshot's member records, each with its `email` and `electionResult`. */
export function createState() {
  const { members, parties } = loadSnapshotRoster();
  return {
    parties,
    members: members.map((member) => ({
      ...member,
      email: getSnapshotEmail(member.id),
      electionResult: getSnapshotElectionResult(member),
    })),
  };
}

function searchMembers({ query, state }) {
  const members = state.members.filter(
    ({ house, status }) =>
      (!query.House || house === HOUSES_BY_NUMBER[query.House]) &&
      (!query.IsCurrentMember || (status !== 'former') === (query.IsCurrentMember === 'true')),
  );
  const page = selectPage(members, { ...query, defaultTake: MAX_PAGE_SIZE, maxTake: MAX_PAGE_SIZE });
  return { items: page.map((member) => formatMemberItem(state, member)), totalResults: members.length };
}

function getContacts({ params, state }) {
  const { email } = findMember(state, params.id);
  return { value: [{ type: 'Parliamentary office', typeId: 1, isWebAddress: false, email }] };
}

/** The snapshot has the majority and the total only, so the other candidates are samples that add up to them. */
function getElectionResult({ params, state }) {
  const member = findMember(state, params.id);
  if (!member.electionResult || member.status === 'former') throw new HttpError(404);
  const { date, isByElection, majority, validVoteCount } = member.electionResult;

  const runnerUpVotes = Math.floor((validVoteCount - majority) * 0.35);
  const remainingVotes = validVoteCount - majority - 2 * runnerUpVotes;
  const thirdVotes = Math.ceil(remainingVotes * 0.6);
  const sampleCandidates = [runnerUpVotes, thirdVotes, remainingVotes - thirdVotes].map((votes, index) => ({
    name: `Sample candidate ${index + 2}`,
    party: formatParty(state, { partyId: PARTY_IDS.independent }),
    rankOrder: index + 2,
    votes,
  }));
  const winner = {
    name: member.name,
    party: formatParty(state, member),
    rankOrder: 1,
    votes: runnerUpVotes + majority,
  };

  return {
    value: {
      electionDate: formatTimestamp(date),
      isGeneralElection: !isByElection,
      constituencyName: member.constituencyName,
      majority,
      turnout: validVoteCount,
      candidates: [...sampleCandidates, winner],
    },
  };
}

function listSpeakerAndDeputies({ state }) {
  return state.members
    .filter(
      (member) =>
        member.status !== 'former' && (member.isDeputySpeaker || member.partyId === PARTY_IDS.speaker),
    )
    .map((member) => formatMemberItem(state, member));
}

// The mock server holds no photographs; the real service also answers 404 for a member without one.
function getThumbnail() {
  throw new HttpError(404);
}

export const routes = [
  {
    path: '/Members/Search',
    parameters: ['House', 'IsCurrentMember', 'skip', 'take'],
    respond: searchMembers,
  },
  {
    path: '/Members/{id}',
    parameters: [],
    respond: ({ params, state }) => formatMemberItem(state, findMember(state, params.id)),
  },
  { path: '/Members/{id}/Contact', parameters: [], respond: getContacts },
  { path: '/Members/{id}/LatestElectionResult', parameters: [], respond: getElectionResult },
  { path: '/Members/{id}/Thumbnail', parameters: [], respond: getThumbnail },
  { path: '/Posts/SpeakerAndDeputies/{forDate}', parameters: [], respond: listSpeakerAndDeputies },
];
