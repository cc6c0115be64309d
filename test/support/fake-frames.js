import { act } from '@testing-library/react-native';

const FRAME_DURATION_MS = 16;

const realRequestAnimationFrame = globalThis.requestAnimationFrame;

/** Installs fake timers at 60 frames a second. Reanimated's own Jest setup would run a frame each millisecond. */
export function installFakeFrames() {
  jest.useFakeTimers();
  globalThis.requestAnimationFrame = (callback) =>
    setTimeout(() => callback(performance.now()), FRAME_DURATION_MS);
}

export function uninstallFakeFrames() {
  jest.useRealTimers();
  globalThis.requestAnimationFrame = realRequestAnimationFrame;
}

export function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}
