import { ColorDot } from '@/components/ui/color-dot';
import { ListRow } from '@/components/ui/list-row';
import { StateView } from '@/components/ui/state-view';
import { useTheme } from '@/hooks/use-theme';
import { formatQuantity } from '@/lib/format';

function ConstituencyRow({ seat, onPress }) {
  const color = useTheme().getPartyColor(seat.party);
  return (
    <ListRow
      leading={<ColorDot color={color} />}
      title={seat.title}
      subtitle={seat.subtitle}
      onPress={onPress}
    />
  );
}

/** Lists the result of searchSeats over buildConstituencySeats, for SectionListBody. */
export function buildConstituencySections({ matches, otherMatches }, onSelect) {
  const rowOptions = {
    getKey: ({ id }) => id,
    renderRow: (seat) => <ConstituencyRow seat={seat} onPress={() => onSelect(seat)} />,
  };
  return [
    {
      type: 'match',
      title: formatQuantity(matches.length, 'constituency', 'constituencies'),
      items: matches,
      ...rowOptions,
    },
    { type: 'otherMatch', title: 'Other names that match', items: otherMatches, ...rowOptions },
  ];
}

export function NoConstituencyMatch({ onClear }) {
  return (
    <StateView
      icon="search"
      title="No constituency matches"
      message="Check the spelling, or try a nearby town or your MP’s name."
      action={{ label: 'Clear search', onPress: onClear }}
    />
  );
}
