import { getSavedRecordQueryKey } from './saved-records';

/** Connects `runtime` to the device's events while the interface is mounted. Returns the stop function. */
export function startLifecycle(runtime) {
  const { alertMonitor, appState, connectionStore, networkMonitor, queryClient, recordCache, syncScheduler } =
    runtime;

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
    appState.subscribeToForeground(syncScheduler.syncIfStale),
    appState.subscribeToForeground(alertMonitor.check),
    alertMonitor.subscribeToTargetChange(alertMonitor.check),
    syncScheduler.stop,
  ];
  syncScheduler.syncIfStale();
  alertMonitor.check();

  return () => stopFunctions.forEach((stop) => stop());
}
