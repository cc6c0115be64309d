import { useTheme } from '@/hooks/use-theme';

/**
 * Returns `getSeatColor(seat)`: its party's color, or the dimmed color when `matches` is a list without it.
 * mySeat is never dimmed. Dimming changes the fill because group opacity allocates a bitmap on Android.
 */
export function useSeatColors(matches, mySeat) {
  const { colors, getPartyColor } = useTheme();
  const matchSet = matches && new Set(matches);
  return (seat) =>
    !matchSet || matchSet.has(seat) || seat === mySeat ? getPartyColor(seat.party) : colors.dimmed;
}
