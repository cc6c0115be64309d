import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { FixedText } from '@/components/ui/fixed-text';
import { useTheme } from '@/hooks/use-theme';

const SIZE = 148;
const STROKE_WIDTH = 12;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

/** The arc has the text color, because red or green would read as a judgment. */
export function AttendanceRing({ percent }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={`Voted in ${percent}% of divisions`}
      className="items-center justify-center"
      style={{ width: SIZE, height: SIZE }}
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={colors.dimmed} />
        {percent > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.foreground}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <FixedText fontSize={36} family="heading" color={colors.foreground}>
        {`${percent}%`}
      </FixedText>
    </View>
  );
}
