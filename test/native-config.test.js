import fs from 'node:fs';
import path from 'node:path';
import { packages } from '../package-lock.json';
import { PROJECT_DIRECTORY, runExpo } from '../scripts/run-expo';

const PACKAGE_DIRECTORIES = Object.keys(packages).filter(Boolean);

const USED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  // Reschedules the background task after a reboot.
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
];

/** Returns the first capture group of each match of `pattern` in every installed package's file at filePath. */
function matchInPackages(filePath, pattern) {
  return PACKAGE_DIRECTORIES.map((directory) => path.join(PROJECT_DIRECTORY, directory, filePath))
    .filter((absolutePath) => fs.existsSync(absolutePath))
    .flatMap((absolutePath) => [...fs.readFileSync(absolutePath, 'utf8').matchAll(pattern)])
    .map((match) => match[1]);
}

const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json'], { stdio: 'pipe' }));
const { android, ios } = config._internal.modResults;

describe('Android', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  test('requests only the permissions that the app uses, including those of npm packages', () => {
    const appEntries = manifest['uses-permission'].map((entry) => entry.$);
    const getName = (entry) => entry['android:name'];
    const removedNames = appEntries.filter((entry) => entry['tools:node'] === 'remove').map(getName);
    const libraryNames = matchInPackages(
      'android/src/main/AndroidManifest.xml',
      /<uses-permission\s+android:name="([^"]+)"/g,
    );

    const names = new Set([...appEntries.map(getName), ...libraryNames]);

    expect([...names].filter((name) => !removedNames.includes(name)).sort()).toEqual(USED_PERMISSIONS);
  });

  test('has no Firebase configuration, so Firebase cannot initialize', () => {
    expect(config.android.googleServicesFile).toBeUndefined();
  });

  test('sets the notification icon', () => {
    expect(application['meta-data'].map((entry) => entry.$['android:name'])).toContain(
      'expo.modules.notifications.default_notification_icon',
    );
  });

  test('disables cloud backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });
});

describe('iOS', () => {
  const { privacyManifests } = config.ios;

  test('has no entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('enables only the background mode and task of expo-background-task', () => {
    expect(ios.infoPlist).toMatchObject({
      UIBackgroundModes: ['processing'],
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    });
  });

  test('declares no usage description', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  test('queries no other app', () => {
    expect(ios.infoPlist.LSApplicationQueriesSchemes).toBeUndefined();
  });

  test('requires HTTPS outside the local network', () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('declares no tracking and no collected data', () => {
    expect(privacyManifests).toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] });
  });

  test('declares each required-reason API that a package declares', () => {
    const libraryCategories = [
      'ios/PrivacyInfo.xcprivacy',
      'React/Resources/PrivacyInfo.xcprivacy',
      'ReactCommon/react/timing/PrivacyInfo.xcprivacy',
    ].flatMap((filePath) => matchInPackages(filePath, /(NSPrivacyAccessedAPICategory\w+)/g));

    const categories = privacyManifests.NSPrivacyAccessedAPITypes.map(
      (type) => type.NSPrivacyAccessedAPIType,
    );

    expect(new Set(categories)).toEqual(new Set(libraryCategories));
  });
});
