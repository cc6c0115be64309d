import { MemberRow } from '@/components/member/member-row';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { HOUSES } from '@/constants/houses';
import { formatQuantity } from '@/lib/format';
import { PartyRow } from './party-row';

function SeatRow({ seat, onPress }) {
  if (seat.member) return <MemberRow member={seat.member} />;
  return (
    <ListRow
      leading={<IconTile name="user-x" tone="secondary" />}
      title={seat.title}
      subtitle={seat.subtitle}
      onPress={onPress}
    />
  );
}

/** The party list, for SectionListBody. `onSelectName(name)` searches for the party. */
export function buildPartySection(partyCounts, onSelectName) {
  return {
    type: 'party',
    title: 'Parties',
    hint: 'Tap to highlight',
    items: partyCounts,
    getKey: ({ name }) => name,
    renderRow: (partyCount) => (
      <PartyRow
        partyCount={partyCount}
        maxSeatCount={partyCounts[0].seatCount}
        onPress={() => onSelectName(partyCount.name)}
      />
    ),
  };
}

/** The result of searchSeats, for SectionListBody. */
export function buildResultSections(house, { party, matches, otherMatches }, onSelectSeat) {
  const { memberNoun, memberNounPlural } = HOUSES[house];
  const rowOptions = {
    getKey: ({ key }) => key,
    renderRow: (seat) => <SeatRow seat={seat} onPress={() => onSelectSeat(seat)} />,
  };
  const title = party
    ? `${party.name} · ${formatQuantity(matches.length, memberNoun, memberNounPlural)}`
    : formatQuantity(matches.length, 'match', 'matches');

  return [
    { type: 'match', title, items: matches, ...rowOptions },
    { type: 'otherMatch', title: 'Other names that match', items: otherMatches, ...rowOptions },
  ];
}
