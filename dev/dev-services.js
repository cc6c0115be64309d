import { isRunningInExpoGo } from 'expo';
import { NativeModules, Platform } from 'react-native';
import { createClock } from '@/services/clock';
import { createDeviceServices } from '@/services/device/device-services';
import { buildMockBaseUrls, MOCK_SERVER_PORT } from './constants';
import { createBrowserServices } from './stand-ins/browser-services';
import { createIntervalTask } from './stand-ins/interval-task';
import { createPrefixedStorage } from './stand-ins/prefixed-storage';

/** The mock server runs on the computer that serves the bundle. */
function getDefaultMockOrigin() {
  const bundleUrl =
    Platform.OS === 'web' ? globalThis.location.href : NativeModules.SourceCode.getConstants().scriptURL;
  return `http://${new URL(bundleUrl).hostname}:${MOCK_SERVER_PORT}`;
}

/** The screenshot script sets `globalThis.devSettings` to `{ mockOrigin, nowMs }` before the bundle runs. */
export function createDevServices() {
  const { mockOrigin = getDefaultMockOrigin(), nowMs } = globalThis.devSettings ?? {};
  const deviceServices = createDeviceServices();
  return {
    ...deviceServices,
    // Expo Go shows local notifications but runs no background task.
    ...(isRunningInExpoGo() && { notifier: { ...deviceServices.notifier, ...createIntervalTask() } }),
    ...(Platform.OS === 'web' && createBrowserServices()),
    baseUrls: buildMockBaseUrls(mockOrigin),
    clock: createClock(() => nowMs ?? Date.now()),
    storage: createPrefixedStorage(deviceServices.storage),
  };
}
