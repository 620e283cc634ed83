const fs = require('node:fs');
const path = require('node:path');

const { PROJECT_DIRECTORY, runExpo } = require('./support/expoCli');
const { listNativeLibraries } = require('./support/nativeLibraries');

const ONLINE_CLIENT_PATTERN =
  /analytics|amplitude|appcenter|appsflyer|axios|bugsnag|code-?push|datadog|eas-client|firebase|insights|metrics|mixpanel|observe$|posthog|segment\/|sentry|telemetry|updates/;

/** Builds the production bundle and returns the module paths in its source map. */
function exportSourcePaths(platform) {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build/release', platform);
  // The Hermes compiler has no Linux Arm binary, and the module list does not depend on it.
  runExpo([
    'export',
    '--source-maps',
    '--no-bytecode',
    '--platform',
    platform,
    '--output-dir',
    outputDirectory,
  ]);

  const readJson = (filePath) =>
    JSON.parse(fs.readFileSync(path.join(outputDirectory, filePath), 'utf8'));
  const bundlePath = readJson('metadata.json').fileMetadata[platform].bundle;
  return readJson(`${bundlePath}.map`).sources;
}

function getPackageName(sourcePath) {
  return sourcePath.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1];
}

describe.each(['ios', 'android'])('%s', (platform) => {
  let projectPaths;
  let bundledPackageNames;
  let nativeLibraryNames;

  beforeAll(() => {
    const sourcePaths = exportSourcePaths(platform);
    projectPaths = sourcePaths.filter((sourcePath) => !getPackageName(sourcePath));
    bundledPackageNames = [...new Set(sourcePaths.map(getPackageName).filter(Boolean))];
    nativeLibraryNames = listNativeLibraries(platform).map(({ name }) => name);
  });

  it.each(['/index.tsx', '/app/_layout.tsx', '/modules/capture-engine/index.ts'])(
    'bundles %s',
    (sourcePath) => {
      expect(projectPaths).toContain(sourcePath);
    },
  );

  it('bundles no dev or test file', () => {
    expect(projectPaths).not.toContainEqual(
      expect.stringMatching(/^\/(dev|test)\/|\.(test|fixture)\./),
    );
  });

  it('bundles no analytics or update client', () => {
    expect(bundledPackageNames).toContain('react-native');
    expect(bundledPackageNames).not.toContainEqual(expect.stringMatching(ONLINE_CLIENT_PATTERN));
  });

  it('bundles no icon font', () => {
    expect(bundledPackageNames).not.toContain('@expo-google-fonts/material-symbols');
  });

  it('links the capture engine', () => {
    expect(nativeLibraryNames).toContain('capture-engine');
  });

  it('links no analytics or update client', () => {
    expect(nativeLibraryNames).not.toContainEqual(expect.stringMatching(ONLINE_CLIENT_PATTERN));
  });
});
