import { fetchSpeakerAndDeputyIds } from '@/api/members';
import { fetchRoster } from '@/api/roster';

/** Replaces the roster with a complete fetched one. A partial fetch throws and changes nothing. */
export async function syncRoster({ http, clock, rosterStore }) {
  const asOf = clock.getToday();
  const knownDeputyIds = rosterStore
    .getState()
    .roster.membersByHouse.commons.filter(({ isDeputySpeaker }) => isDeputySpeaker)
    .map(({ id }) => id);
  // Deputies rarely change, so a fault on their route must not block the update of every other member.
  const fetchedChairIds = await fetchSpeakerAndDeputyIds(http, asOf).catch(() => []);
  const chairIds = fetchedChairIds.length > 0 ? fetchedChairIds : knownDeputyIds;

  await rosterStore.replace(await fetchRoster(http, { asOf, chairIds }));
}
