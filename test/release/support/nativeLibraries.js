const { runAutolinking } = require('./expoCli');

/** Lists the linked Expo modules and React Native libraries. `platform` is `ios` or `android`. */
function listNativeLibraries(platform) {
  const { modules } = runAutolinking('resolve', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = runAutolinking('react-native-config', platform);
  return [
    ...modules.map(({ packageName, projects }) => ({
      name: packageName,
      androidDirectory: projects?.[0].sourceDir,
    })),
    ...Object.values(dependencies).map(({ name, platforms }) => ({
      name,
      androidDirectory: platforms.android?.sourceDir,
    })),
  ];
}

module.exports = { listNativeLibraries };
