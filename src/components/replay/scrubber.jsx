import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { REPLAY_DURATION_MS } from '@/hooks/use-playback';

const THUMB_SIZE = 18;
const DURATION_SECONDS = REPLAY_DURATION_MS / 1_000;
// A vertical drag of this length scrolls the screen instead.
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const styles = StyleSheet.create({
  fill: { height: '100%', transformOrigin: 'left' },
  thumb: {
    position: 'absolute',
    left: 0,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
  },
});

/** A slider for the result of usePlayback. A drag moves `progress` on the UI thread, and commits it on release. */
export function Scrubber({ playback, color }) {
  const { progress, position, isPlaying, seek } = playback;
  const trackWidth = useSharedValue(0);

  const moveThumb = ({ x }) => {
    'worklet';
    progress.set(clamp((x - THUMB_SIZE / 2) / Math.max(1, trackWidth.get()), 0, 1));
  };
  const commitPosition = (event) => {
    'worklet';
    moveThumb(event);
    scheduleOnRN(seek, progress.get());
  };
  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId('scrubber-pan')
      .activeOffsetX([-DRAG_THRESHOLD / 2, DRAG_THRESHOLD / 2])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onStart(moveThumb)
      .onUpdate(moveThumb)
      .onEnd(commitPosition),
    Gesture.Tap().withTestId('scrubber-tap').onStart(commitPosition),
  );

  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * trackWidth.get() }],
  }));

  function stepPosition({ nativeEvent }) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    seek(clamp((Math.round(progress.get() * DURATION_SECONDS) + step) / DURATION_SECONDS, 0, 1));
  }

  const seconds = Math.round(position * DURATION_SECONDS);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        // iOS does not derive its adjustable trait from role="slider".
        accessibilityRole="adjustable"
        aria-label="Replay position"
        aria-valuemin={0}
        aria-valuemax={DURATION_SECONDS}
        aria-valuenow={seconds}
        aria-valuetext={isPlaying ? 'Playing' : `${seconds} of ${DURATION_SECONDS} seconds`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepPosition}
        onLayout={({ nativeEvent }) => trackWidth.set(nativeEvent.layout.width - THUMB_SIZE)}
        className="h-11 flex-1 justify-center"
      >
        <View
          className="h-1.5 overflow-hidden rounded-full bg-dimmed"
          style={{ marginHorizontal: THUMB_SIZE / 2 }}
        >
          <Animated.View style={[styles.fill, { backgroundColor: color }, fillStyle]} />
        </View>
        <Animated.View style={[styles.thumb, { backgroundColor: color }, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}
