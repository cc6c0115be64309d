const path = require('node:path');
const { version } = require('./package.json');
const blockedPermissions = require('./plugins/blocked-permissions');
const withLocalAlertsOnly = require('./plugins/with-local-alerts-only');

const BRAND_COLOR = '#0B4430';

/** The required-reason APIs that React Native and the Expo modules call, with Apple's reason codes. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: [],
  NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: category,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};

/** `assetDirectory` is relative to the project root, which is dev/ for the dev entry. */
function createAppConfig({ projectRoot }) {
  const assetDirectory = path.relative(projectRoot, path.join(__dirname, 'assets'));
  const getAssetPath = (fileName) => `./${assetDirectory}/${fileName}`;

  return {
    name: 'Greenbench',
    slug: 'greenbench',
    scheme: 'greenbench',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    ios: {
      bundleIdentifier: 'app.greenbench',
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // A debug build reaches Metro over HTTP on the local network; every other connection needs HTTPS.
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
      privacyManifests: PRIVACY_MANIFEST,
    },
    android: {
      package: 'app.greenbench',
      // Android would otherwise copy AsyncStorage, and so the user's constituency, to Google Drive.
      allowBackup: false,
      adaptiveIcon: {
        backgroundColor: BRAND_COLOR,
        foregroundImage: getAssetPath('adaptive-icon.png'),
        monochromeImage: getAssetPath('monochrome-icon.png'),
      },
      blockedPermissions,
    },
    plugins: [
      withLocalAlertsOnly,
      ['expo-router', { sitemap: false }],
      'expo-font',
      'expo-background-task',
      ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: BRAND_COLOR }],
      [
        'expo-splash-screen',
        { image: getAssetPath('adaptive-icon.png'), imageWidth: 240, backgroundColor: BRAND_COLOR },
      ],
    ],
    experiments: { reactCompiler: true },
  };
}

module.exports = createAppConfig;
