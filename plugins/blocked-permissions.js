/** Android permissions that a dependency's manifest declares and the app never uses, grouped by their source. */
module.exports = [
  // The project template, expo-file-system and expo-image
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',

  // NetInfo, for the name and strength of the Wi-Fi network
  'android.permission.ACCESS_WIFI_STATE',

  // WorkManager (expo-background-task), for long-running work
  'android.permission.FOREGROUND_SERVICE',

  // Firebase Messaging (expo-notifications), for push
  'com.google.android.c2dm.permission.RECEIVE',

  // Install Referrer (expo-application, a dependency of expo-notifications)
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',

  // ShortcutBadger (expo-notifications), for badge counts on each vendor's launcher
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];
