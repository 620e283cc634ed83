const fs = require('node:fs');
const path = require('node:path');

const { AndroidConfig, XML } = require('expo/config-plugins');

const { createTemporaryDirectory, runAutolinking, runPrebuild } = require('./support/expoCli');
const { listNativeLibraries } = require('./support/nativeLibraries');

const { getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const outputDirectory = createTemporaryDirectory();
const getProjectPath = (relativePath) => path.join(outputDirectory, 'android', relativePath);
const getManifestPath = (sourceSet) => getProjectPath(`app/src/${sourceSet}/AndroidManifest.xml`);
const readManifest = (manifestPath) => XML.readXMLAsync({ path: manifestPath });

let libraries;

beforeAll(() => {
  runPrebuild('android', outputDirectory);
  libraries = listNativeLibraries('android');
});

function getLibraryDirectory(libraryName) {
  return libraries.find(({ name }) => name === libraryName).androidDirectory;
}

/**
 * Maps each permission's short name to its attributes, with Gradle's priorities: the build type
 * overrides the app, which overrides the libraries. Maven dependencies are not covered.
 */
async function mergePermissions(buildType) {
  const libraryManifestPaths = libraries
    .map(({ androidDirectory }) => path.join(androidDirectory, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath));

  const permissions = {};
  for (const manifestPath of [
    ...libraryManifestPaths,
    getManifestPath('main'),
    getManifestPath(buildType),
  ]) {
    const { manifest } = await readManifest(manifestPath);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      const name = attributes['android:name'].replace('android.permission.', '');
      if (attributes['tools:node'] === 'remove') delete permissions[name];
      else permissions[name] = attributes;
    }
  }
  return permissions;
}

it('asks only for the camera, the microphone and storage in a release build', async () => {
  expect(Object.keys(await mergePermissions('release')).sort()).toEqual([
    'CAMERA',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it.each(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
  'limits %s to Android 10',
  async (name) => {
    const permissions = await mergePermissions('release');

    expect(permissions[name]['android:maxSdkVersion']).toBe('29');
  },
);

it('lets a debug build reach Metro', async () => {
  expect(await mergePermissions('debug')).toHaveProperty('INTERNET');
});

it('disables Auto Backup', async () => {
  const application = getMainApplicationOrThrow(await readManifest(getManifestPath('main')));

  expect(application.$['android:allowBackup']).toBe('false');
});

it('keeps orientation locks on large screens', async () => {
  const activity = getMainActivityOrThrow(await readManifest(getManifestPath('main')));

  expect(activity.property).toContainEqual({
    $: {
      'android:name': 'android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY',
      'android:value': 'true',
    },
  });
});

it.each(['android.minSdkVersion=29', 'AsyncStorage_db_size_in_MB=512'])(
  'sets the Gradle property %s',
  (property) => {
    const lines = fs.readFileSync(getProjectPath('gradle.properties'), 'utf8').split('\n');

    expect(lines).toContain(property);
  },
);

it('disables platform diagnostics in every ExoPlayer that expo-video builds', () => {
  const sourceDirectory = path.join(getLibraryDirectory('expo-video'), 'src/main');

  const playerBuilders = fs
    .readdirSync(sourceDirectory, { recursive: true })
    .filter((filePath) => filePath.endsWith('.kt'))
    .map((filePath) => fs.readFileSync(path.join(sourceDirectory, filePath), 'utf8'))
    .flatMap((source) => source.match(/ExoPlayer\s*\.Builder\(.*?\.build\(\)/gs) ?? []);

  expect(playerBuilders).toEqual([expect.stringContaining('setUsePlatformDiagnostics(false)')]);
});

it('builds expo-video from its patched source instead of its prebuilt AAR', () => {
  expect(runAutolinking('resolve', 'android').configuration.buildFromSource).toContain(
    'expo-video',
  );
});

it('autolinks the Kotlin module class', () => {
  expect(JSON.stringify(runAutolinking('resolve', 'android').modules)).toContain(
    '"app.tallwide.captureengine.CaptureEngineModule"',
  );
});

function readMedia3Version(libraryName) {
  const buildScript = fs.readFileSync(
    path.join(getLibraryDirectory(libraryName), 'build.gradle'),
    'utf8',
  );
  const version = /androidxMedia3Version = "(.+)"/.exec(buildScript)?.[1];
  if (!version) throw new Error(`${libraryName} does not declare androidxMedia3Version`);
  return version;
}

it('builds the capture engine with the Media3 version of expo-video', () => {
  expect(readMedia3Version('capture-engine')).toBe(readMedia3Version('expo-video'));
});
