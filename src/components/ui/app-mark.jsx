import Svg, { Circle, Rect } from 'react-native-svg';
import { MARK_SEAT_RADIUS, MARK_SEATS } from '@/constants/app-mark';
import { useTheme } from '@/hooks/use-theme';

export function AppMark({ size = 32, tone = 'brand' }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={26} fill={colors[tone]} />
      {MARK_SEATS.map(({ x, y, colorToken }, index) => (
        <Circle key={index} cx={x} cy={y} r={MARK_SEAT_RADIUS} fill={colors[colorToken]} />
      ))}
    </Svg>
  );
}
