import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AnimatedText } from '@/components/ui/animated-text';
import { FONT_FAMILIES } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const MAX_WIDTH = 300;
const HEIGHT = 46;
const EDGE_MARGIN = 4;
const FINGER_CLEARANCE = 28;

/** Names the target under a held finger, above that finger. It moves and changes text with no React render. */
export function HoldCallout({ viewport, held: { point, title, subtitle } }) {
  const { colors } = useTheme();
  const width = Math.min(MAX_WIDTH, viewport.width - 2 * EDGE_MARGIN);

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = point.get() ?? { x: 0, y: 0 };
    const translateX = Math.min(viewport.width - width - EDGE_MARGIN, Math.max(EDGE_MARGIN, x - width / 2));
    const translateY =
      y > HEIGHT ? Math.max(EDGE_MARGIN, y - FINGER_CLEARANCE - HEIGHT) : y + FINGER_CLEARANCE;
    return { opacity: point.get() ? 1 : 0, transform: [{ translateX }, { translateY }] };
  });

  return (
    <Animated.View style={[styles.callout, { width, backgroundColor: colors.foreground }, animatedStyle]}>
      <AnimatedText testID="held-title" text={title} style={[styles.title, { color: colors.panel }]} />
      <AnimatedText text={subtitle} style={[styles.subtitle, { color: colors.panel }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  callout: {
    position: 'absolute',
    left: 0,
    top: 0,
    height: HEIGHT,
    justifyContent: 'center',
    borderRadius: 14,
    paddingHorizontal: 6,
    pointerEvents: 'none',
  },
  title: { height: 19, fontFamily: FONT_FAMILIES.strong, fontSize: 13, textAlign: 'center' },
  subtitle: { height: 17, fontFamily: FONT_FAMILIES.regular, fontSize: 12, textAlign: 'center' },
});
