import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useHaptics } from '@/hooks/use-device';
import { findTouchedSeatIndex } from '@/lib/hit-test';
import { composeTransforms, transformPoint } from '@/lib/zoom';

const HOLD_DURATION_MS = 280;
const MAX_TAP_DISTANCE = 10;

/**
 * Returns `{ tap, hold, held }`. A tap, or the release of a hold, calls `onSelect(index)` with the nearest of
 * `targets`. `held` has shared values for the target under a held finger: its `title`, its `subtitle`, and its
 * screen `point`, which is null when there is none.
 */
export function useSelectGestures({ zoom: { fit, liveZoom }, targets, hitRadius, onSelect }) {
  const { playSelection } = useHaptics();
  const heldIndex = useSharedValue(-1);
  const point = useSharedValue(null);
  const title = useSharedValue('');
  const subtitle = useSharedValue('');

  function findTargetIndex(event) {
    'worklet';
    return findTouchedSeatIndex(event, composeTransforms(liveZoom.get(), fit), targets, hitRadius);
  }

  function handleRelease(event, isSuccessful) {
    'worklet';
    const index = findTargetIndex(event);
    if (isSuccessful && index !== -1) scheduleOnRN(onSelect, index);
  }

  function setHeldIndex(index) {
    'worklet';
    if (index === heldIndex.get()) return;
    heldIndex.set(index);
    const target = targets[index];
    point.set(target ? transformPoint(composeTransforms(liveZoom.get(), fit), target) : null);
    if (!target) return;
    title.set(target.title);
    subtitle.set(target.subtitle);
    scheduleOnRN(playSelection);
  }

  function handleHoldMove(event) {
    'worklet';
    setHeldIndex(findTargetIndex(event));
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
      setHeldIndex(-1);
    });

  return { tap, hold, held: { point, title, subtitle } };
}
