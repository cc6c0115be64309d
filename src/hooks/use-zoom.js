import { useState } from 'react';
import { ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { centerZoom, IDENTITY_ZOOM, scaleZoom, transformPoint } from '@/lib/zoom';
import { useReducedMotion } from './use-reduced-motion';

// useReducedMotion already includes the system's setting, and follows its changes.
const TIMING_CONFIG = { duration: 280, reduceMotion: ReduceMotion.Never };

/**
 * The zoom of one chart, for ZoomView. `liveZoom` changes on the UI thread during a gesture or an animation;
 * `committedZoom` is React state, and changes once at the end.
 */
export function useZoom({ viewport, fit }) {
  const isMotionReduced = useReducedMotion();
  const liveZoom = useSharedValue(IDENTITY_ZOOM);
  const [committedZoom, commitZoom] = useState(IDENTITY_ZOOM);

  function animateTo(zoom) {
    if (isMotionReduced) {
      liveZoom.set(zoom);
      commitZoom(zoom);
      return;
    }
    liveZoom.set(
      withTiming(zoom, TIMING_CONFIG, (isFinished) => {
        'worklet';
        if (isFinished) scheduleOnRN(commitZoom, zoom);
      }),
    );
  }

  const center = { x: viewport.width / 2, y: viewport.height / 2 };
  return {
    viewport,
    fit,
    liveZoom,
    committedZoom,
    commitZoom,
    zoomBy: (factor) => animateTo(scaleZoom(liveZoom.get(), factor, center, viewport)),
    zoomToPoint: (chartPoint, scale) =>
      animateTo(centerZoom(transformPoint(fit, chartPoint), scale, viewport)),
    resetZoom: () => animateTo(IDENTITY_ZOOM),
  };
}
