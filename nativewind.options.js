const path = require('node:path');

/** Options for withNativeWind. Paths are absolute because dev/metro.config.js uses them too. */
module.exports = {
  input: path.join(__dirname, 'src/global.css'),
  configPath: path.join(__dirname, 'tailwind.config.js'),
  disableTypeScriptGeneration: true,
  // The default of 14 would make every rem-based size 12.5% smaller than its design value.
  inlineRem: 16,
};
