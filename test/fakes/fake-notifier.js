/**
 * A Notifier that records what it shows in `alerts`. Set `state.isPermissionGranted` or `state.canSchedule` to
 * false to deny the permission or to make `schedule` reject. Reuse it across runtimes to simulate a restart.
 */
export function createFakeNotifier({ isPermissionGranted = true, launchPath = null } = {}) {
  const alerts = [];
  const state = { isPermissionGranted, canSchedule: true, isTaskRegistered: false };
  let unhandledPath = launchPath;
  let backgroundCheck = null;
  let tapListener = null;

  return {
    alerts,
    state,
    hasPermission: async () => state.isPermissionGranted,
    requestPermission: jest.fn(async () => state.isPermissionGranted),
    async schedule(alert) {
      if (!state.canSchedule) throw new Error(`Failed to schedule alert id=${alert.id}`);
      alerts.push(alert);
    },
    defineBackgroundCheck(runCheck) {
      backgroundCheck = runCheck;
    },
    async registerBackgroundCheck(runCheck) {
      backgroundCheck = runCheck;
      state.isTaskRegistered = true;
    },
    async unregisterBackgroundCheck() {
      state.isTaskRegistered = false;
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (unhandledPath) listener(unhandledPath);
      unhandledPath = null;
      return () => {
        tapListener = null;
      };
    },

    /** Runs the task as the system would. */
    runBackgroundCheck() {
      if (!state.isTaskRegistered) throw new Error('No background check is registered');
      return backgroundCheck();
    },
    tapAlert: ({ path }) => tapListener(path),
  };
}
