import { runDeviceTest, type TestScope } from '@/deviceTest/runDeviceTest';

import { type LaunchOptions, launchStores } from './launchStores';

/** Prepares a device test on the fakes. `runTest` resolves or rejects as `runDeviceTest` does. */
export async function prepareDeviceTest(options: LaunchOptions = {}) {
  const { services, setupStore } = await launchStores({ ...options, opensPreview: false });
  await setupStore.loadCaps();
  const { device, setup, deviceOrientation } = setupStore.getState();
  const abortController = new AbortController();

  async function runTest(scope: TestScope = 'current') {
    const report = runDeviceTest(services, {
      ...device,
      setup,
      scope,
      deviceOrientation,
      signal: abortController.signal,
      onProgress: () => {},
    });
    await Promise.allSettled([report, jest.runAllTimersAsync()]);
    return report;
  }

  return { services, abortController, runTest };
}

export async function createTestReport(options?: LaunchOptions, scope?: TestScope) {
  const { runTest } = await prepareDeviceTest(options);
  return runTest(scope);
}
