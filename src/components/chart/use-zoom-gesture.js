import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IDENTITY_ZOOM, panZoom, scaleZoom } from '@/lib/zoom';

/** A pinch that ends below this scale returns to exactly 1×, where a drag scrolls the page again. */
const MIN_RESTING_SCALE = 1.05;
// Both are below the 8 pt at which Android's scroll view takes the touch.
const ONE_FINGER_PAN_DISTANCE = 6;
const TWO_FINGER_PAN_DISTANCE = 1;

/** Returns the pinch and pan gesture for the result of useZoom. It commits the zoom when the last of them ends. */
export function useZoomGesture({ viewport, liveZoom, committedZoom, commitZoom }) {
  const activeGestureCount = useSharedValue(0);
  const isZoomed = committedZoom.scale > 1;

  function handleStart() {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() + 1);
  }

  function handleEnd() {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    if (activeGestureCount.get() > 0) return;
    // Assigning the value also cancels a button's animation, which would otherwise continue past the commit.
    liveZoom.set(liveZoom.get().scale < MIN_RESTING_SCALE ? IDENTITY_ZOOM : { ...liveZoom.get() });
    scheduleOnRN(commitZoom, liveZoom.get());
  }

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onStart(handleStart)
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      liveZoom.set(scaleZoom(liveZoom.get(), scaleChange, { x: focalX, y: focalY }, viewport));
    })
    .onEnd(handleEnd);

  // At 1× the pan needs two fingers: one finger scrolls the page, and two stop it from scrolling during a pinch.
  const pan = Gesture.Pan()
    .withTestId('pan')
    .minPointers(isZoomed ? 1 : 2)
    .minDistance(isZoomed ? ONE_FINGER_PAN_DISTANCE : TWO_FINGER_PAN_DISTANCE)
    .averageTouches(true)
    .onStart(handleStart)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      liveZoom.set(panZoom(liveZoom.get(), changeX, changeY, viewport));
    })
    .onEnd(handleEnd);

  return Gesture.Simultaneous(pinch, pan);
}
