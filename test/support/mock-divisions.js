import { PARTY_IDS, SPEAKER_PARTY_IDS } from '@/constants/parties';
import { loadSnapshotRoster } from '@/store/snapshot';

const NON_VOTING_PARTY_IDS = [...SPEAKER_PARTY_IDS, PARTY_IDS.sinnFein];

/** Returns the ids of the snapshot's members of `house` who can vote, with the government party first. */
export function listVoterIds(house = 'commons', { partyId } = {}) {
  return loadSnapshotRoster()
    .members.filter(
      (member) =>
        member.house === house &&
        !member.isDeputySpeaker &&
        !NON_VOTING_PARTY_IDS.includes(member.partyId) &&
        (partyId === undefined || member.partyId === partyId),
    )
    .sort((first, second) => (second.partyId === PARTY_IDS.labour) - (first.partyId === PARTY_IDS.labour))
    .map(({ id }) => id);
}

/** Returns `{ ayeIds, noIds }` of the given lengths, from opposite ends of listVoterIds. */
export function splitVoters({ house, ayeCount, noCount }) {
  const voterIds = listVoterIds(house);
  return { ayeIds: voterIds.slice(0, ayeCount), noIds: voterIds.slice(voterIds.length - noCount) };
}
