import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { G } from 'react-native-svg';
import { useTheme } from '@/hooks/use-theme';
import { composeTransforms, invertTransform } from '@/lib/zoom';

/**
 * The chart, drawn sharp at layerZoom in one viewport-sized Svg. While liveZoom differs from layerZoom, the UI
 * thread transforms the drawn view to match. layerZoom must not change during the layer's lifetime.
 */
export function ZoomLayer({ viewport, fit, liveZoom, layerZoom, renderShapes, renderLabels }) {
  const { colors } = useTheme();
  const layer = { scale: layerZoom.scale, transform: composeTransforms(layerZoom, fit), viewport };

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = composeTransforms(liveZoom.get(), invertTransform(layerZoom));
    // A view scales about its center, and the transform about the top left corner.
    const translateX = x + ((scale - 1) * viewport.width) / 2;
    const translateY = y + ((scale - 1) * viewport.height) / 2;
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });

  const { scale, x, y } = layer.transform;
  return (
    <Animated.View
      testID="zoom-layer"
      style={[styles.layer, { backgroundColor: colors.panel }, animatedStyle]}
    >
      <Svg width={viewport.width} height={viewport.height}>
        <G testID="chart-shapes" transform={[scale, 0, 0, scale, x, y]}>
          {renderShapes(layer)}
        </G>
      </Svg>
      {renderLabels(layer)}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
