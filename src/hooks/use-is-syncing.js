import { useStore } from 'zustand';
import { useRuntime } from './use-runtime';

export function useIsSyncing() {
  return useStore(useRuntime().syncScheduler.store, (state) => state.isSyncing);
}
