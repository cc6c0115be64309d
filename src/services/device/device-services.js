import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import { Share } from 'react-native';
import { OFFICIAL_BASE_URLS } from '@/constants/urls';
import { createClock } from '@/services/clock';
import { appState } from './app-state';
import { datePicker } from './date-picker';
import { haptics } from './haptics';
import { mailComposer } from './mail-composer';
import { createNetworkMonitor } from './network-monitor';
import { createNotifier } from './notifier';
import { systemAppearance } from './system-appearance';

/** Returns the production value of every service that AppRoot takes. */
export function createDeviceServices() {
  return {
    appState,
    appVersion: Constants.expoConfig.version,
    baseUrls: OFFICIAL_BASE_URLS,
    clock: createClock(),
    datePicker,
    haptics,
    linkOpener: { openUrl: Linking.openURL, openSettings: Linking.openSettings },
    mailComposer,
    networkMonitor: createNetworkMonitor(),
    notifier: createNotifier(),
    shareSheet: { shareText: (message) => Share.share({ message }) },
    storage: AsyncStorage,
    systemAppearance,
  };
}
