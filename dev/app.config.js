const createAppConfig = require('../app.config');

const config = createAppConfig({ projectRoot: __dirname });

module.exports = {
  ...config,
  name: 'Greenbench Dev',
  platforms: [...config.platforms, 'web'],
  web: { output: 'single' },
};
