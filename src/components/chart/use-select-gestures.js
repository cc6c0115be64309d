import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useHaptics } from '@/hooks/use-device';
import { findTouchedSeatIndex } from '@/lib/hit-test';
import { composeTransforms } from '@/lib/zoom';

const HOLD_DURATION_MS = 280;
const MAX_TAP_DISTANCE = 10;

/**
 * Returns `{ tap, hold, heldTarget }`. A tap, or the release of a hold, calls `onSelect(index)` with the nearest of
 * `targets`. During a hold, the shared value heldTarget is the target under the finger; otherwise it is null.
 */
export function useSelectGestures({ zoom: { fit, liveZoom }, targets, hitRadius, onSelect }) {
  const { playSelection } = useHaptics();
  const heldTarget = useSharedValue(null);

  function findTargetIndex(event) {
    'worklet';
    return findTouchedSeatIndex(event, composeTransforms(liveZoom.get(), fit), targets, hitRadius);
  }

  function handleRelease(event, isSuccessful) {
    'worklet';
    const index = findTargetIndex(event);
    if (isSuccessful && index !== -1) scheduleOnRN(onSelect, index);
  }

  function handleHoldMove(event) {
    'worklet';
    const target = targets[findTargetIndex(event)] ?? null;
    if (target === heldTarget.get()) return;
    heldTarget.set(target);
    if (target) scheduleOnRN(playSelection);
  }

  const tap = Gesture.Tap().withTestId('tap').maxDistance(MAX_TAP_DISTANCE).onEnd(handleRelease);
  const hold = Gesture.Pan()
    .withTestId('hold')
    .maxPointers(1)
    .activateAfterLongPress(HOLD_DURATION_MS)
    .onStart(handleHoldMove)
    .onUpdate(handleHoldMove)
    .onEnd(handleRelease)
    .onFinalize(() => {
      'worklet';
      heldTarget.set(null);
    });

  return { tap, hold, heldTarget };
}
