import { useEffect, useReducer } from 'react';
import { formatRelativeTime } from '@/lib/relative-time';
import { useRuntime } from './use-runtime';

/** Returns formatRelativeTime of timeMs, or null when timeMs is null. It updates when the app enters the foreground. */
export function useRelativeTime(timeMs) {
  // React Compiler would otherwise cache the text, and "Today" would outlast midnight.
  'use no memo';
  const { appState, clock } = useRuntime();
  const [, forceRender] = useReducer((renderCount) => renderCount + 1, 0);
  useEffect(() => appState.subscribeToForeground(forceRender), [appState]);
  return timeMs === null ? null : formatRelativeTime(timeMs, clock.getNowMs());
}
