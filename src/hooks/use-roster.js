import { useStore } from 'zustand';
import { usePreference } from './use-preferences';
import { useRuntime } from './use-runtime';

/** Returns the result of indexRoster in lib/roster.js. */
export function useRoster() {
  return useStore(useRuntime().rosterStore, (state) => state.roster);
}

/** Returns the user's constituency, or null when none is set. Its `member` is null during a vacancy. */
export function useMyConstituency() {
  const constituencyId = usePreference('myConstituencyId');
  return useRoster().constituenciesById.get(constituencyId) ?? null;
}

/** Returns the user's MP, or null when no constituency is set or its seat is vacant. */
export function useMyMp() {
  return useMyConstituency()?.member ?? null;
}
