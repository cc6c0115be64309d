import { Circle } from 'react-native-svg';
import { HEX_RADIUS } from '@/lib/hex-map';

/** Two concentric strokes, so the ring is visible on every party's color. strokeWidth is in chart units. */
export function HexRing({ cell: { x, y }, strokeWidth, color, haloColor }) {
  const circleProps = { cx: x, cy: y, r: HEX_RADIUS + strokeWidth, fill: 'none' };
  return (
    <>
      <Circle {...circleProps} stroke={haloColor} strokeWidth={2.2 * strokeWidth} />
      <Circle {...circleProps} testID="seat-ring" stroke={color} strokeWidth={strokeWidth} />
    </>
  );
}
