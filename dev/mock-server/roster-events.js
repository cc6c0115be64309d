import { addDaysToDate } from '@/lib/date';

/** Changes to the mock roster. Each modifies `state` in place. */

const FIRST_SAMPLE_MEMBER_ID = 90_000;

function endMembership(state, member) {
  Object.assign(member, { status: 'former', endDate: addDaysToDate(state.today, -1) });
}

export function changeMemberParty(state, { memberId, partyId }) {
  Object.assign(
    state.members.find(({ id }) => id === memberId),
    { partyId, isCooperative: false },
  );
}

export function vacateSeat(state, { constituencyId }) {
  state.members
    .filter((member) => member.constituencyId === constituencyId && member.status !== 'former')
    .forEach((member) => endMembership(state, member));
}

export function dissolveCommons(state) {
  state.members.filter(({ house }) => house === 'commons').forEach((member) => endMembership(state, member));
}

/** Replaces the MP of constituencyId with a sample member, and returns that member. */
export function holdByElection(state, { constituencyId, partyId }) {
  vacateSeat(state, { constituencyId });
  const predecessor = state.members.find((member) => member.constituencyId === constituencyId);
  const member = {
    ...predecessor,
    id: FIRST_SAMPLE_MEMBER_ID + state.members.length,
    name: 'Sample Winner',
    sortName: 'winner',
    partyId,
    isCooperative: false,
    isDeputySpeaker: false,
    startDate: state.today,
    endDate: null,
    status: 'active',
    email: 'sample.winner@example.org',
    electionResult: { date: state.today, isByElection: true, majority: 1_234, validVoteCount: 30_000 },
  };
  state.members.push(member);
  return member;
}
