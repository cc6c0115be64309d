const createAppConfig = require('../app.config');

const config = createAppConfig({ projectRoot: __dirname });

// A separate slug and identifier give the dev entry its own storage, so sample records never reach the real app.
module.exports = {
  ...config,
  name: 'Greenbench Dev',
  slug: 'greenbench-dev',
  scheme: 'greenbench-dev',
  platforms: [...config.platforms, 'web'],
  ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
  android: { ...config.android, package: `${config.android.package}.dev` },
  web: { output: 'single' },
};
