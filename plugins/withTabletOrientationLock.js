const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Android 16 ignores orientation locks on large screens, so the interface could rotate during a
 * take. This property restores them, up to target SDK 36.
 */
module.exports = function withTabletOrientationLock(config) {
  return withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).property = [
      {
        $: {
          'android:name': 'android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY',
          'android:value': 'true',
        },
      },
    ];
    return modConfig;
  });
};
