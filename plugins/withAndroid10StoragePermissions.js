const { withAndroidManifest } = require('expo/config-plugins');

const STORAGE_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** Limits the storage permissions to Android 10, the only version where saving to Photos needs them. */
module.exports = function withAndroid10StoragePermissions(config) {
  return withAndroidManifest(config, (modConfig) => {
    for (const { $: attributes } of modConfig.modResults.manifest['uses-permission']) {
      if (STORAGE_PERMISSIONS.includes(attributes['android:name'])) {
        attributes['android:maxSdkVersion'] = '29';
        attributes['tools:replace'] = 'android:maxSdkVersion';
      }
    }
    return modConfig;
  });
};
