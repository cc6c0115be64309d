import { compareStrings, groupByKey } from './collections';
import { getMemberSubtitle } from './member';
import { HEMICYCLE_CENTER, HEMICYCLE_WIDTH } from './seat-layout';
import { arrangeSeats } from './seat-order';

const SIDE_INSET = 8;
const TOP_INSET = 52;
const BOTTOM_INSET = 34;

function listOccupants(roster, house) {
  const members = roster.membersByHouse[house].map((member) => ({
    key: `member-${member.id}`,
    member,
    party: member.party,
    constituencyId: member.constituencyId,
    title: member.name,
    subtitle: getMemberSubtitle(member),
  }));
  const vacantConstituencies =
    house === 'commons' ? roster.constituencies.filter(({ member }) => !member) : [];
  const vacancies = vacantConstituencies.map(({ id, name }) => ({
    key: `vacancy-${id}`,
    member: null,
    party: null,
    constituencyId: id,
    title: name,
    subtitle: 'Vacant',
  }));
  return [...members, ...vacancies];
}

/** Returns `[{ party, name, seatCount }]`, largest first. Vacancies are one entry with a null party. */
export function countPartySeats(seats) {
  return [...groupByKey(seats, ({ party }) => party?.id).values()]
    .map(([{ party }, ...otherSeats]) => ({
      party,
      name: party?.name ?? 'Vacant',
      seatCount: otherSeats.length + 1,
    }))
    .sort((first, second) => second.seatCount - first.seatCount || compareStrings(first.name, second.name));
}

/**
 * Returns `{ house, seatRadius, seats, partyCounts }` for one House. Each seat is `{ key, x, y, member, party,
 * constituencyId, title, subtitle }`, with a null member and party for a vacancy, in the roster's order.
 */
export function buildChamber(roster, house) {
  const occupants = listOccupants(roster, house).map((occupant, index) => ({ ...occupant, index }));
  const { seatRadius, seats } = arrangeSeats(occupants);
  seats.sort((first, second) => first.index - second.index);
  return { house, seatRadius, seats, partyCounts: countPartySeats(seats) };
}

/** Returns the `{ viewport, fit }` of lib/zoom.js for a chart that is `width` points wide. */
export function computeChamberFrame(width) {
  const scale = (width - 2 * SIDE_INSET) / HEMICYCLE_WIDTH;
  return {
    viewport: { width, height: Math.round(TOP_INSET + HEMICYCLE_CENTER.y * scale + BOTTOM_INSET) },
    fit: { scale, x: SIDE_INSET, y: TOP_INSET },
  };
}
