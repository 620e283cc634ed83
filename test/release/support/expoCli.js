const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');

function runNpm(npmArguments) {
  return execFileSync('npm', npmArguments, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, NODE_ENV: 'production' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function runExpo(expoArguments) {
  runNpm(['run', '--silent', 'expo', '--', ...expoArguments]);
}

/** Returns the description of native modules that Gradle and CocoaPods read. */
function runAutolinking(command, platform) {
  const commandLine = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(runNpm(['exec', '--no', '--', ...commandLine]));
}

/** The directory is deleted after the calling test file's last test. */
function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'tallwide-release-'));
  afterAll(() => fs.rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Prebuild rewrites package.json and the native directories, so it runs on a copy of its inputs. */
function runPrebuild(platform, outputDirectory) {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  runExpo(['prebuild', outputDirectory, '--no-install', '--platform', platform]);
}

module.exports = {
  PROJECT_DIRECTORY,
  createTemporaryDirectory,
  runAutolinking,
  runExpo,
  runPrebuild,
};
