import { createFakeClock } from './fake-clock';
import { createFakeNotifier } from './fake-notifier';
import { createFakeStorage } from './fake-storage';

function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => Promise.all([...listeners].map((listener) => listener(value))),
  };
}

function createFakeNetworkMonitor(initialIsOnline) {
  const { subscribe, emit } = createEmitter();
  let isOnline = initialIsOnline;
  return {
    fetchIsOnline: async () => isOnline,
    subscribe,
    setIsOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      return emit(isOnline);
    },
  };
}

function createFakeAppState() {
  const { subscribe, emit } = createEmitter();
  return { subscribeToForeground: subscribe, enterForeground: emit };
}

const createAsyncMock = () => jest.fn(async () => {});

/** A fake of every service in createDeviceServices. `overrides` replaces any of them. */
export function createFakeServices({ baseUrls, isOnline = true, ...overrides }) {
  return {
    appState: createFakeAppState(),
    appVersion: '1.2.3',
    baseUrls,
    clock: createFakeClock(),
    datePicker: { CompactPicker: () => null, openDialog: jest.fn() },
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    linkOpener: { openUrl: createAsyncMock(), openSettings: createAsyncMock() },
    mailComposer: { compose: createAsyncMock() },
    networkMonitor: createFakeNetworkMonitor(isOnline),
    notifier: createFakeNotifier(),
    shareSheet: { shareText: createAsyncMock() },
    storage: createFakeStorage(),
    systemAppearance: { setPreference: jest.fn(), setBackgroundColor: jest.fn() },
    ...overrides,
  };
}
