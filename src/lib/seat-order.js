import { SPEAKER_PARTY_IDS, UNALIGNED_PARTY_IDS } from '@/constants/parties';
import { groupByKey } from './collections';
import { computeSeatLayout, HEMICYCLE_CENTER } from './seat-layout';

const VACANCY_RANK = UNALIGNED_PARTY_IDS.length;

function getBlockRank(party) {
  if (!party) return VACANCY_RANK;
  if (party.isGovernment) return -1;
  const unalignedIndex = UNALIGNED_PARTY_IDS.indexOf(party.id);
  return unalignedIndex === -1 ? VACANCY_RANK + 1 : unalignedIndex;
}

function compareBlocks(first, second) {
  const [firstParty, secondParty] = [first[0].party, second[0].party];
  return (
    getBlockRank(firstParty) - getBlockRank(secondParty) ||
    first.length - second.length ||
    firstParty.id - secondParty.id
  );
}

/**
 * Seats `occupants` in party blocks, left to right: the government; bishops, crossbench, non-affiliated,
 * independents and vacancies; the other parties from smallest to largest. The Speaker sits at the center.
 *
 * Each occupant has `party`: `{ id, isGovernment }`, or null for a vacancy. Order within a block is preserved.
 * Returns `{ seatRadius, seats }`, where each seat is its occupant plus `x` and `y`.
 */
export function arrangeSeats(occupants) {
  const speaker = occupants.find(({ party }) => SPEAKER_PARTY_IDS.includes(party?.id));
  const benchOccupants = occupants.filter((occupant) => occupant !== speaker);
  const blocks = [...groupByKey(benchOccupants, ({ party }) => party?.id).values()].sort(compareBlocks);
  const { seatRadius, positions } = computeSeatLayout(benchOccupants.length);

  const seats = blocks.flat().map((occupant, index) => ({ ...occupant, ...positions[index] }));
  if (speaker) seats.push({ ...speaker, ...HEMICYCLE_CENTER });
  return { seatRadius, seats };
}
