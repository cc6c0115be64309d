import { createIntervalTask } from './interval-task';

/** Logs each alert. Permission is granted unless `globalThis.devSettings.isPermissionDenied` is set. */
export function createBrowserNotifier() {
  const hasPermission = async () => !globalThis.devSettings?.isPermissionDenied;
  return {
    ...createIntervalTask(),
    hasPermission,
    requestPermission: hasPermission,
    schedule: async ({ title, body, path }) => console.info(`Alert: ${title}\n${body}\n${path}`),
    subscribeToTaps: () => () => {},
  };
}
