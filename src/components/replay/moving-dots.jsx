import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { buildLayerPath } from '@/lib/replay-frame';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Draws `layer` (from createLayer) at the shared value `progress`, with no React render. Other props go to Path. */
export function MovingDots({ layer, progress, ...props }) {
  const animatedProps = useAnimatedProps(() => ({ d: buildLayerPath(layer, progress.get()) }));
  return <AnimatedPath animatedProps={animatedProps} {...props} />;
}
