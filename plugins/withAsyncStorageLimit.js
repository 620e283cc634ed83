const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** A ceiling, not an allocation. At the default of 6 MB, a large library could store no new take. */
const DATABASE_LIMIT_MB = 512;

module.exports = function withAsyncStorageLimit(config) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_LIMIT_MB),
    );
    return modConfig;
  });
};
