const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * Removes the iOS capabilities that libraries add and local alerts do not use: the push entitlement of
 * expo-notifications and the 'fetch' background mode of expo-task-manager. Mods run in reverse order, so this
 * plugin must be listed before theirs.
 */
function withLocalAlertsOnly(appConfig) {
  const configWithoutPush = withEntitlementsPlist(appConfig, (config) => {
    delete config.modResults['aps-environment'];
    return config;
  });
  return withInfoPlist(configWithoutPush, (config) => {
    config.modResults.UIBackgroundModes = config.modResults.UIBackgroundModes.filter(
      (mode) => mode !== 'fetch',
    );
    return config;
  });
}

module.exports = withLocalAlertsOnly;
