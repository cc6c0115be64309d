import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createClock } from '@/services/clock';
import { createDeviceServices } from '@/services/device/device-services';
import { buildMockBaseUrls, MOCK_SERVER_PORT } from './constants';
import { createBrowserServices } from './stand-ins/browser-services';
import { createIntervalTask } from './stand-ins/interval-task';

/** The mock server runs on the computer that serves the bundle. */
function getDefaultMockOrigin() {
  const hostname =
    Platform.OS === 'web' ? globalThis.location.hostname : Constants.expoConfig.hostUri.split(':')[0];
  return `http://${hostname}:${MOCK_SERVER_PORT}`;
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
  };
}
