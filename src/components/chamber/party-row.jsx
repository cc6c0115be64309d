import { useWindowDimensions } from 'react-native';
import { ColorDot } from '@/components/ui/color-dot';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useTheme } from '@/hooks/use-theme';
import { formatCount, formatQuantity } from '@/lib/format';

/** Above this text size, the name needs the bar's width. */
const MAX_BAR_FONT_SCALE = 1.3;

/** One entry of countPartySeats. Its bar is full at maxSeatCount. */
export function PartyRow({ partyCount: { party, name, seatCount }, maxSeatCount, onPress }) {
  const color = useTheme().getPartyColor(party);
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={`${name}, ${formatQuantity(seatCount, 'seat')}`}
      accessibilityHint="Highlights and lists them"
      className="flex-row items-center gap-2.5 px-3.5 py-3"
      onPress={onPress}
    >
      <ColorDot color={color} />
      <Text variant="bodyStrong" className="flex-1">
        {name}
      </Text>
      {fontScale <= MAX_BAR_FONT_SCALE && (
        <ProgressBar fraction={seatCount / maxSeatCount} color={color} className="w-1/5 shrink" />
      )}
      <Text variant="heading" isTabular className="min-w-9 shrink-0 text-right">
        {formatCount(seatCount)}
      </Text>
    </Touchable>
  );
}
