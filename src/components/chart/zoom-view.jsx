import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { IDENTITY_ZOOM } from '@/lib/zoom';
import { HoldCallout } from './hold-callout';
import { useSelectGestures } from './use-select-gestures';
import { useZoomGesture } from './use-zoom-gesture';
import { ZoomControls } from './zoom-controls';
import { ZoomLayer } from './zoom-layer';

/**
 * The zoom container of the chambers and the map.
 *
 * - `zoom` is the result of useZoom, and `summary` is what a screen reader says.
 * - `items` are `{ x, y, title, subtitle }` in chart units; a touch within hitRadius calls `onSelect(item)`.
 * - `renderShapes(layer)` returns SVG elements in chart units, and `renderLabels(layer)` returns views in screen
 *   points. `layer` is `{ scale, transform, viewport }`, where `transform` maps chart units to screen points.
 */
export function ZoomView({ zoom, summary, items, hitRadius, onSelect, renderShapes, renderLabels }) {
  const { viewport, fit, liveZoom, committedZoom } = zoom;
  // Only these fields are copied to the UI thread.
  const targets = useMemo(
    () => items.map(({ x, y, title, subtitle }) => ({ x, y, title, subtitle })),
    [items],
  );
  const zoomGesture = useZoomGesture(zoom);
  const { tap, hold, held } = useSelectGestures({
    zoom,
    targets,
    hitRadius,
    onSelect: (index) => onSelect(items[index]),
  });
  const layerProps = { viewport, fit, liveZoom, renderShapes, renderLabels };
  const isZoomed = committedZoom.scale > 1;

  return (
    <View style={viewport}>
      <GestureDetector
        gesture={Gesture.Race(zoomGesture, hold, tap)}
        touchAction={isZoomed ? 'none' : 'pan-y'}
      >
        <View
          accessible
          role="img"
          aria-label={summary}
          collapsable={false}
          className="flex-1 overflow-hidden"
        >
          {/* The 1× layer stays underneath, to fill the edges that a pan or a zoom-out uncovers. */}
          <ZoomLayer {...layerProps} layerZoom={IDENTITY_ZOOM} />
          {/* A new key swaps the drawing and its transform in one commit, so the chart does not jump. */}
          {isZoomed && (
            <ZoomLayer key={JSON.stringify(committedZoom)} {...layerProps} layerZoom={committedZoom} />
          )}
        </View>
      </GestureDetector>
      <ZoomControls zoom={zoom} />
      <HoldCallout viewport={viewport} held={held} />
    </View>
  );
}
