import { PARTY_IDS } from '@/constants/parties';
import { HttpError } from './http-error';

/** The Members API's wire format for members and parties. */

const STATUS_IDS = { active: 0, suspended: 1, leave: 2, disqualified: 3 };

export const formatTimestamp = (date) => (date ? `${date}T00:00:00` : null);

/** Returns the member with the path parameter `id`, or throws the service's 404. */
export function findMember(state, id) {
  const member = state.members.find((candidate) => candidate.id === Number(id));
  if (!member) throw new HttpError(404, `The resource ${id} was not found`);
  return member;
}

export function formatParty(state, { partyId, isCooperative }) {
  const party = state.parties.find(({ id }) => id === partyId);
  const oppositionType = partyId === PARTY_IDS.conservative ? 3 : null;
  return {
    id: party.id,
    name: isCooperative ? `${party.name} (Co-op)` : party.name,
    abbreviation: party.abbreviation,
    backgroundColour: party.color?.slice(1) ?? null,
    governmentType: party.isGovernment ? 0 : oppositionType,
  };
}

export function formatMemberItem(state, member) {
  const { status } = member;
  return {
    value: {
      id: member.id,
      nameListAs: `${member.sortName}, ${member.name}`,
      nameDisplayAs: member.name,
      latestParty: formatParty(state, member),
      latestHouseMembership: {
        membershipFrom: member.constituencyName ?? member.peerageType,
        membershipFromId: member.constituencyId ?? 4,
        house: member.house === 'commons' ? 1 : 2,
        membershipStartDate: formatTimestamp(member.startDate),
        membershipEndDate: formatTimestamp(member.endDate),
        membershipStatus:
          status === 'former' ? null : { statusIsActive: status === 'active', statusId: STATUS_IDS[status] },
      },
    },
    links: [],
  };
}
