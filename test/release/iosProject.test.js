const fs = require('node:fs');
const path = require('node:path');

const { default: plist } = require('@expo/plist');

const { createTemporaryDirectory, runAutolinking, runPrebuild } = require('./support/expoCli');

const outputDirectory = createTemporaryDirectory();
const readProjectFile = (relativePath) =>
  fs.readFileSync(path.join(outputDirectory, 'ios', relativePath), 'utf8');
const readPlist = (fileName) => plist.parse(readProjectFile(`Tallwide/${fileName}`));

beforeAll(() => runPrebuild('ios', outputDirectory));

it('describes only the camera, the microphone and Photos, without a default text', () => {
  const descriptions = Object.entries(readPlist('Info.plist')).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.fromEntries(descriptions)).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^Tallwide .*camera/),
    NSMicrophoneUsageDescription: expect.stringMatching(/^Tallwide .*microphone/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Tallwide .*Photos/),
    NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Tallwide .*Photos/),
  });
});

it('declares no tracking and no data collection', () => {
  expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  });
});

it('gives both reasons for reading the free space', () => {
  expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
    NSPrivacyAccessedAPITypeReasons: ['E174.1', '85F4.1'],
  });
});

it('has no entitlement', () => {
  expect(readPlist('Tallwide.entitlements')).toEqual({});
});

it('has no background mode', () => {
  expect(readPlist('Info.plist').UIBackgroundModes).toBeUndefined();
});

it('compiles expo-sensors without its permission request', () => {
  expect(JSON.parse(readProjectFile('Podfile.properties.json')).MOTION_PERMISSION).toBe('false');
});

it('shows the document directory in Files', () => {
  expect(readPlist('Info.plist')).toMatchObject({
    UIFileSharingEnabled: true,
    LSSupportsOpeningDocumentsInPlace: true,
  });
});

it('requires the full screen, without which an iPad ignores orientation locks', () => {
  expect(readPlist('Info.plist').UIRequiresFullScreen).toBe(true);
});

it('is dark only', () => {
  expect(readPlist('Info.plist').UIUserInterfaceStyle).toBe('Dark');
});

it('adopts the scene life cycle, without which a build by Xcode 27 crashes at launch', () => {
  const { UISceneConfigurations } = readPlist('Info.plist').UIApplicationSceneManifest;

  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
});

it('autolinks the Swift module class', () => {
  expect(JSON.stringify(runAutolinking('resolve', 'apple').modules)).toContain(
    '"CaptureEngineModule"',
  );
});
