import { deduplicateByKey } from '@/lib/collections';
import { isSpeaker } from '@/lib/member';
import { ApiError } from './api-error';
import { fetchHouseMembers } from './members';

/** Returns the complete roster record of lib/roster.js, or throws. `chairIds` holds the Speaker and deputies. */
export async function fetchRoster(http, { asOf, chairIds }) {
  const mps = await fetchHouseMembers(http, 'commons');
  const peers = await fetchHouseMembers(http, 'lords');
  // Peers keep their seats through a dissolution, so an empty list is a service fault.
  if (peers.length === 0) {
    throw new ApiError('Members search returned 0 rows for house=lords', { kind: 'malformed' });
  }

  const members = [...mps, ...peers];
  const governmentPartyIds = new Set(
    members.filter(({ party }) => party.isGovernment).map(({ partyId }) => partyId),
  );
  // Co-op members have the Labour id with a different name and abbreviation; the last entry for an id is kept.
  const parties = [...members]
    .sort((first, second) => second.isCooperative - first.isCooperative)
    .map(({ party }) => ({ ...party, isGovernment: governmentPartyIds.has(party.id) }));

  return {
    asOf,
    parties: deduplicateByKey(parties),
    members: members.map((member) => {
      const { party, ...record } = member;
      const isDeputySpeaker =
        member.house === 'commons' && chairIds.includes(member.id) && !isSpeaker(member);
      return { ...record, isDeputySpeaker };
    }),
  };
}
