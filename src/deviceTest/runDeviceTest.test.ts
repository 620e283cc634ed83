import { createTestReport, prepareDeviceTest } from '../../test/support/deviceTestHarness';

function listFormatIds({ results }) {
  return results.map(({ setup }) => setup.format.id);
}

function listResources({ storage, captureEngine }) {
  return {
    filePaths: [...storage.files.keys()],
    temporaryPaths: [...storage.directories.keys()].filter((path) => path.includes('.temporary/')),
    storageKeys: [...storage.entries.keys()],
    assetIds: [...storage.assets.keys()],
    cameraSession: captureEngine.session,
  };
}

const NO_RESOURCES = {
  filePaths: [],
  temporaryPaths: [],
  storageKeys: [],
  assetIds: [],
  cameraSession: null,
};

describe('on a device without faults', () => {
  it('measures both files', async () => {
    const { current } = await createTestReport();

    expect(current.measurement).toMatchObject({
      videoProbes: {
        vertical: { width: 2268, height: 4032, durationMs: 3000 },
        horizontal: { width: 3024, height: 1700, durationMs: 3000 },
      },
      fps: 30,
      droppedFrameCount: 0,
      durationDifferenceMs: 0,
    });
  });

  it('tests only the current format', async () => {
    expect(listFormatIds(await createTestReport())).toEqual(['wide-4032x3024']);
  });

  it('tests every format once in scope all, starting with the current one', async () => {
    const settings = { lastFormatIds: { wide: 'wide-1920x1080' } };

    const report = await createTestReport({ device: 'single-lens', settings }, 'all');

    expect(listFormatIds(report)).toEqual([
      'wide-1920x1080',
      'wide-4032x3024',
      'wide-3840x2160',
      'wide-1280x720',
    ]);
  });

  it('suggests no other format', async () => {
    const { suggestion } = await createTestReport({ device: 'single-lens' }, 'all');

    expect(suggestion).toBeNull();
  });

  it.each([
    ['iphone-13-mini', {}],
    ['galaxy-a51', { logEnabled: true }],
    ['all-capabilities', { lastMode: 'dual', stabilization: 'cinematic' }],
    ['all-capabilities', { cameraFacing: 'front', photoFormat: 'heif' }],
  ])('passes every check on %s with %j', async (device, settings) => {
    const { current } = await createTestReport({ device, settings });

    expect(current.failedChecks).toEqual([]);
  });

  it.each([
    ['startLatencyMs', 'startRecording'],
    ['stopLatencyMs', 'stopRecording'],
  ])('measures %s as the delay of %s', async (latencyName, methodName) => {
    const { services, runTest } = await prepareDeviceTest();
    const callEngine = services.captureEngine[methodName].bind(services.captureEngine);
    services.captureEngine[methodName] = (request) =>
      new Promise((resolve) => setTimeout(() => resolve(callEngine(request)), 120));

    const { current } = await runTest();

    expect(current.measurement[latencyName]).toBe(120);
  });
});

describe('on a device that drops frames', () => {
  const fault = 'dropped-frames';

  it('reports the dropped frames and the lower frame rate', async () => {
    const { current } = await createTestReport({ fault });

    expect(current).toMatchObject({
      measurement: { droppedFrameCount: 9, fps: 27 },
      failedChecks: ['droppedFrames', 'frameRate'],
    });
  });

  it.each(['current', 'all'])('suggests the largest passing format in scope %s', async (scope) => {
    const { suggestion } = await createTestReport({ device: 'single-lens', fault }, scope);

    expect(suggestion.id).toBe('wide-3840x2160');
  });

  it('stops at the first format that passes', async () => {
    const report = await createTestReport({ fault });

    expect(listFormatIds(report)).toEqual(['wide-4032x3024', 'wide-3840x2160']);
  });
});

describe('on a device whose files drift', () => {
  const options = { device: 'single-lens', fault: 'drift' };

  it('reports the difference in duration', async () => {
    const { current } = await createTestReport(options);

    expect(current).toMatchObject({
      measurement: { durationDifferenceMs: 200 },
      failedChecks: ['sync'],
    });
  });

  it('suggests no format when none passes', async () => {
    expect((await createTestReport(options)).suggestion).toBeNull();
  });
});

describe('when the engine fails', () => {
  it.each([
    ['start-rejected', 'recording'],
    ['writer-error', 'recording'],
    ['one-file-invalid', 'horizontal'],
  ])('attributes fault %s to the %s check', async (fault, checkName) => {
    const { current } = await createTestReport({ device: 'single-lens', fault });

    expect(current.failedChecks[0]).toBe(checkName);
  });

  it('fails only the still check when captureStill rejects', async () => {
    const { services, runTest } = await prepareDeviceTest();
    jest
      .spyOn(services.captureEngine, 'captureStill')
      .mockRejectedValueOnce({ code: 'ERR_STILL_FAILED' });

    expect((await runTest()).current.failedChecks).toEqual(['still']);
  });

  it('suggests a single-lens format when no dual format starts', async () => {
    const settings = { lastMode: 'dual', lastFormatIds: { both: 'both-1920x1080' } };
    const { services, runTest } = await prepareDeviceTest({ settings });
    jest
      .spyOn(services.captureEngine, 'startPreview')
      .mockRejectedValueOnce({ code: 'ERR_UNSUPPORTED_PLAN' });

    expect((await runTest()).suggestion.id).toBe('wide-4032x3024');
  });

  it.each([
    [{ fault: 'interruption' }, { stopReason: 'call' }],
    [{ fault: 'camera-unavailable' }, { code: 'ERR_CAMERA_UNAVAILABLE' }],
    [{ freeBytes: 499_999_999 }, { code: 'storageTooLowToRecord' }],
  ])('gives no verdict on the format with %j', async (options, expectedError) => {
    await expect(createTestReport(options)).rejects.toMatchObject(expectedError);
  });

  it('times out when the recording never finishes', async () => {
    const { services, runTest } = await prepareDeviceTest();
    jest.spyOn(services.captureEngine, 'stopRecording').mockResolvedValue();

    await expect(runTest()).rejects.toThrow('exceeded 15000 ms');
  });
});

describe('cleanup', () => {
  it.each([undefined, 'dropped-frames', 'start-rejected', 'interruption', 'camera-unavailable'])(
    'leaves no file, take record, library asset or camera session with fault %s',
    async (fault) => {
      const { services, runTest } = await prepareDeviceTest({ fault });

      await Promise.allSettled([runTest()]);

      expect(listResources(services)).toEqual(NO_RESOURCES);
    },
  );
});

describe.each([
  ['before the recording', 500],
  ['before the still', 2000],
  ['after the still', 3000],
  ['in the second format', 6000],
])('an abort %s', (_, delayMs) => {
  async function prepareAbortedTest() {
    const harness = await prepareDeviceTest();
    setTimeout(() => harness.abortController.abort(), delayMs);
    return harness;
  }

  it('rejects the test', async () => {
    const { runTest } = await prepareAbortedTest();

    await expect(runTest('all')).rejects.toThrow('aborted');
  });

  it('leaves no file or camera session', async () => {
    const { services, runTest } = await prepareAbortedTest();

    await Promise.allSettled([runTest('all')]);

    expect(listResources(services)).toEqual(NO_RESOURCES);
  });
});
