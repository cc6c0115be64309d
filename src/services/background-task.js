import { loadRuntime } from './runtime';

/** Each entry file calls this at module scope: the system starts the task with no React tree. */
export function defineBackgroundTask(services) {
  services.notifier.defineBackgroundCheck(async () => {
    const { alertMonitor } = await loadRuntime(services);
    return alertMonitor.check();
  });
}
