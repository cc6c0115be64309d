import { startDateTracker } from './date-tracker';
import { getSavedRecordQueryKey, isFetchedQuery } from './saved-records';

/** Connects `runtime` to the device's events while the interface is mounted. Returns the stop function. */
export function startLifecycle(runtime) {
  const {
    alertMonitor,
    appState,
    connectionStore,
    dateStore,
    networkMonitor,
    queryClient,
    recordCache,
    syncScheduler,
  } = runtime;

  const stopFunctions = [
    recordCache.subscribe((key, record) => {
      const queryKey = getSavedRecordQueryKey(key);
      if (queryClient.getQueryState(queryKey)) queryClient.setQueryData(queryKey, record);
    }),
    networkMonitor.subscribe((isOnline) => {
      if (isOnline === connectionStore.getState().isOnline) return;
      connectionStore.setState({ isOnline });
      syncScheduler.syncIfStale();
      alertMonitor.check();
    }),
    // A screen can stay mounted for days, and its query refetches only when it is invalidated.
    dateStore.subscribe(() => queryClient.invalidateQueries({ predicate: isFetchedQuery })),
    startDateTracker(runtime),
    appState.subscribeToForeground(syncScheduler.syncIfStale),
    appState.subscribeToForeground(alertMonitor.check),
    alertMonitor.subscribeToTargetChange(alertMonitor.check),
    syncScheduler.stop,
  ];
  syncScheduler.syncIfStale();
  alertMonitor.check();

  return () => stopFunctions.forEach((stop) => stop());
}
