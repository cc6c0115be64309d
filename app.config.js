const path = require('node:path');
const { version } = require('./package.json');

const BRAND_COLOR = '#0B4430';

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
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      'expo-font',
      'expo-mail-composer',
      [
        'expo-splash-screen',
        { image: getAssetPath('adaptive-icon.png'), imageWidth: 240, backgroundColor: BRAND_COLOR },
      ],
    ],
    experiments: { reactCompiler: true },
  };
}

module.exports = createAppConfig;
