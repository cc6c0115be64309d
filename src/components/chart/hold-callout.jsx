import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AnimatedText } from '@/components/ui/animated-text';
import { FONT_FAMILIES } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const MAX_WIDTH = 300;
const HEIGHT = 46;
const EDGE_MARGIN = 4;
const FINGER_CLEARANCE = 36;
const RING_SIZE = 44;
const ORIGIN = { x: 0, y: 0 };

/** Names the target under a held finger, above that finger. It moves and changes text with no React render. */
export function HoldCallout({ viewport, held: { point, title, subtitle } }) {
  const { colors } = useTheme();
  const width = Math.min(MAX_WIDTH, viewport.width - 2 * EDGE_MARGIN);

  const ringStyle = useAnimatedStyle(() => {
    const { x, y } = point.get() ?? ORIGIN;
    return { opacity: point.get() ? 1 : 0, transform: [{ translateX: x }, { translateY: y }] };
  });
  const calloutStyle = useAnimatedStyle(() => {
    const { x, y } = point.get() ?? ORIGIN;
    const translateX = Math.min(viewport.width - width - EDGE_MARGIN, Math.max(EDGE_MARGIN, x - width / 2));
    const translateY =
      y > HEIGHT ? Math.max(EDGE_MARGIN, y - FINGER_CLEARANCE - HEIGHT) : y + FINGER_CLEARANCE;
    return { opacity: point.get() ? 1 : 0, transform: [{ translateX }, { translateY }] };
  });

  return (
    <>
      <Animated.View style={[styles.ring, { borderColor: colors.foreground }, ringStyle]} />
      <Animated.View style={[styles.callout, { width, backgroundColor: colors.foreground }, calloutStyle]}>
        <AnimatedText testID="held-title" text={title} style={[styles.title, { color: colors.panel }]} />
        <AnimatedText text={subtitle} style={[styles.subtitle, { color: colors.panel }]} />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    left: -RING_SIZE / 2,
    top: -RING_SIZE / 2,
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE / 2,
    borderWidth: 2,
    pointerEvents: 'none',
  },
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
