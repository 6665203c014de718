const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// Gradle merges these in from the manifests of the named libraries.
const UNUSED_PERMISSIONS = [
  // Expo's template, expo-file-system and expo-image. The system's pickers grant access to each file.
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',

  // NetInfo, for Wi-Fi details.
  'android.permission.ACCESS_WIFI_STATE',

  // androidx.biometric, a dependency of expo-secure-store.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',

  // Install Referrer, Firebase Messaging and ShortcutBadger, dependencies of expo-notifications.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'com.google.android.c2dm.permission.RECEIVE',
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
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

// expo-image-picker opens the camera only with this permission up to Android 9, which is API level 28.
function withLegacyStorageLimit(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    for (const { $: attributes } of manifestConfig.modResults.manifest['uses-permission']) {
      if (attributes['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE') {
        attributes['android:maxSdkVersion'] = '28';
        attributes['tools:replace'] = 'android:maxSdkVersion';
      }
    }

    return manifestConfig;
  });
}

/**
 * Removes the Android permissions that libraries declare for features that the app does not use.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withLegacyStorageLimit(
    AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED_PERMISSIONS),
  );
