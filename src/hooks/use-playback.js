import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useReducedMotion } from './use-reduced-motion';

export const REPLAY_DURATION_MS = 8_000;
// Lets the screen's transition finish before the first dot moves.
const AUTOPLAY_DELAY_MS = 400;

const END_STATE = { isPlaying: false, position: 1, delayMs: 0 };

/**
 * Drives the replay. `progress` is a shared value from 0 to 1 that changes with no render; `position` is its value
 * when playback last started or stopped. With reduced motion it starts at the end, and moves only on request.
 */
export function usePlayback() {
  const isMotionReduced = useReducedMotion();
  const [state, setState] = useState(
    isMotionReduced ? END_STATE : { isPlaying: true, position: 0, delayMs: AUTOPLAY_DELAY_MS },
  );
  const [speed, setSpeed] = useState(1);
  const progress = useSharedValue(state.position);

  // The system's setting can arrive or change after the first render.
  const [wasMotionReduced, setWasMotionReduced] = useState(isMotionReduced);
  if (isMotionReduced !== wasMotionReduced) {
    setWasMotionReduced(isMotionReduced);
    if (isMotionReduced) setState(END_STATE);
  }

  useEffect(() => {
    const { isPlaying, position, delayMs } = state;
    progress.set(position);
    if (!isPlaying) return undefined;

    const config = {
      duration: ((1 - position) * REPLAY_DURATION_MS) / speed,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    const animation = withTiming(1, config, (isFinished) => {
      if (isFinished) scheduleOnRN(setState, END_STATE);
    });
    progress.set(withDelay(delayMs, animation, ReduceMotion.Never));
    return () => cancelAnimation(progress);
  }, [progress, state, speed]);

  // useFocusEffect runs its cleanup whenever its callback changes, so `pause` must keep one identity.
  const pause = useCallback(() => {
    cancelAnimation(progress);
    setState({ isPlaying: false, position: progress.get(), delayMs: 0 });
  }, [progress]);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState !== 'active') pause();
      });
      return () => {
        subscription.remove();
        pause();
      };
    }, [pause]),
  );

  const hasEnded = !state.isPlaying && state.position === 1;
  return {
    progress,
    position: state.position,
    isPlaying: state.isPlaying,
    hasEnded,
    speed,
    pause,
    play: () => setState({ isPlaying: true, position: hasEnded ? 0 : state.position, delayMs: 0 }),
    /** Stops at `position`, from 0 to 1. */
    seek: (position) => setState({ isPlaying: false, position, delayMs: 0 }),
    toggleSpeed: () => {
      setSpeed(speed === 1 ? 2 : 1);
      setState({ ...state, position: progress.get(), delayMs: 0 });
    },
  };
}
