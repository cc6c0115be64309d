import { useStore } from 'zustand';
import { useRuntime } from './use-runtime';

export function useIsOnline() {
  return useStore(useRuntime().connectionStore, (state) => state.isOnline);
}

export function useIsSyncing() {
  return useStore(useRuntime().syncScheduler.store, (state) => state.isSyncing);
}

/** Returns `{ notice, syncNow }`. `notice` is 'offline', 'failed' or null, as StaleBanner takes it. */
export function useSync() {
  const { syncScheduler } = useRuntime();
  const hasFailed = useStore(syncScheduler.store, (state) => state.hasFailed);
  return { notice: getStaleNotice(useIsOnline(), hasFailed), syncNow: syncScheduler.syncNow };
}

export function getStaleNotice(isOnline, hasFailed) {
  if (!isOnline) return 'offline';
  return hasFailed ? 'failed' : null;
}
