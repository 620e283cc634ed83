import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

function readMedia3Version(moduleDirectory: string) {
  const buildScript = readFileSync(`${moduleDirectory}/android/build.gradle`, 'utf8');
  const version = /androidxMedia3Version = "(.+)"/.exec(buildScript)?.[1];
  if (!version) throw new Error(`${moduleDirectory} does not declare androidxMedia3Version`);
  return version;
}

it('uses the Media3 version of expo-video', () => {
  const version = readMedia3Version('modules/capture-engine');

  expect(version).toBe(readMedia3Version('node_modules/expo-video'));
});

it('autolinks the Kotlin module class', () => {
  const command = ['expo-modules-autolinking', 'resolve', '--platform', 'android', '--json'];

  const output = execFileSync('npx', command, { encoding: 'utf8' });

  expect(output).toContain('"app.tallwide.captureengine.CaptureEngineModule"');
});
