import { Circle } from 'react-native-svg';
import { useTheme } from '@/hooks/use-theme';

/** Marks my MP's seat: a ring around a dot of `color`, which keeps that color when the chart is dimmed. */
export function SeatRing({
  x,
  y,
  seatRadius,
  color,
  ringRadius = seatRadius * 1.75,
  ringWidth = seatRadius * 0.5,
}) {
  const { colors } = useTheme();
  return (
    <>
      <Circle
        testID="seat-ring"
        cx={x}
        cy={y}
        r={ringRadius}
        fill={colors.panel}
        stroke={colors.foreground}
        strokeWidth={ringWidth}
      />
      <Circle cx={x} cy={y} r={seatRadius} fill={color} />
    </>
  );
}
