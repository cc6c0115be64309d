import { browserDatePicker } from './browser-date-picker';
import { createBrowserNotifier } from './browser-notifier';

/** Stand-ins for the device services that a browser lacks. */
export function createBrowserServices() {
  const readIsOnline = () => navigator.onLine && !globalThis.devSettings?.isOffline;
  return {
    datePicker: browserDatePicker,
    networkMonitor: {
      fetchIsOnline: async () => readIsOnline(),
      subscribe(listener) {
        const handleChange = () => listener(readIsOnline());
        const eventNames = ['online', 'offline'];
        eventNames.forEach((name) => window.addEventListener(name, handleChange));
        return () => eventNames.forEach((name) => window.removeEventListener(name, handleChange));
      },
    },
    notifier: createBrowserNotifier(),
    shareSheet: { shareText: async (message) => console.info(`Share sheet: ${message}`) },
    systemAppearance: {
      setPreference() {},
      setBackgroundColor(color) {
        document.body.style.backgroundColor = color;
      },
    },
  };
}
