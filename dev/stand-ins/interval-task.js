import { MINUTE_MS } from '@/constants/time';

/** The background part of the Notifier, for a browser and Expo Go: a timer that runs while the app is open. */
export function createIntervalTask() {
  let intervalId = null;
  return {
    defineBackgroundCheck() {},
    async registerBackgroundCheck(runCheck) {
      intervalId ??= setInterval(runCheck, MINUTE_MS);
    },
    async unregisterBackgroundCheck() {
      clearInterval(intervalId);
      intervalId = null;
    },
  };
}
