import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

const HAS_CHANNELS = Platform.OS === 'android';
const CHANNEL_ID = 'my-mp';
const CHANNEL = { name: 'Your MP’s votes and speeches', importance: Notifications.AndroidImportance.DEFAULT };
const TASK_NAME = 'alert-check';
const MIN_CHECK_INTERVAL_MINUTES = 180;

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a notification that has no sound.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

// On Android `granted` stays true when the app's notifications are disabled, and the channel can be blocked alone.
async function isAllowed({ status }) {
  const channel = HAS_CHANNELS ? await Notifications.getNotificationChannelAsync(CHANNEL_ID) : null;
  return status === 'granted' && channel?.importance !== Notifications.AndroidImportance.NONE;
}

function defineBackgroundCheck(runCheck) {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  TaskManager.defineTask(TASK_NAME, async () => ((await runCheck()) ? Success : Failed));
}

/** The Notifier on the device's local notifications. It never requests a push token. */
export function createNotifier() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    /** Resolves to whether alerts can be shown. It shows no prompt. */
    hasPermission: async () => isAllowed(await Notifications.getPermissionsAsync()),

    /** Resolves to whether alerts can be shown, after the system's prompt. */
    async requestPermission() {
      // Android shows the prompt only once a channel exists.
      if (HAS_CHANNELS) await Notifications.setNotificationChannelAsync(CHANNEL_ID, CHANNEL);
      const ios = { allowAlert: true, allowSound: true, allowBadge: false };
      return isAllowed(await Notifications.requestPermissionsAsync({ ios, android: {} }));
    },

    /** Shows the alert at once. It replaces a displayed alert that has the same `id`. */
    async schedule({ id, title, body, path }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { path }, sound: true },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    /** Sets the function that the system runs, without scheduling it. `runCheck()` resolves to whether it succeeded. */
    defineBackgroundCheck,

    /** Asks the system to run `runCheck` periodically. The registration persists across restarts. */
    async registerBackgroundCheck(runCheck) {
      defineBackgroundCheck(runCheck);
      await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MIN_CHECK_INTERVAL_MINUTES });
    },

    unregisterBackgroundCheck: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),

    /** Calls `listener(path)` for each tapped alert, including one that launched the app. Returns the unsubscribe function. */
    subscribeToTaps(listener) {
      function handleResponse(response) {
        // The library would otherwise return this response to the next subscriber too.
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data.path);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
