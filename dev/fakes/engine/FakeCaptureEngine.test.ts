import { createHarness, expectRejectionCode } from '../../../test/support/fakeEngineHarness';

describe('preconditions', () => {
  it('rejects getCaps without camera access', async () => {
    const { engine } = createHarness({ permissions: 'camera-denied' });
    await expectRejectionCode(engine.getCaps(), 'ERR_CAMERA_PERMISSION');
  });

  it.each([
    [{ permissions: 'camera-denied' }, 'ERR_CAMERA_PERMISSION'],
    [{ permissions: 'microphone-denied' }, 'ERR_MICROPHONE_PERMISSION'],
    [{ fault: 'camera-unavailable' }, 'ERR_CAMERA_UNAVAILABLE'],
    [{ device: 'galaxy-a51' }, 'ERR_UNSUPPORTED_PLAN'],
  ])('rejects startPreview under %j with %s', async (options, code) => {
    const { engine, plan } = createHarness(options);
    await expectRejectionCode(engine.startPreview(plan), code);
  });

  it.each([{ fps: 60 }, { logProfile: 'toneCurve' }, { toneCurvePoints: [0, 0, 1, 1] }])(
    'rejects a plan whose format lacks %j',
    async (changes) => {
      const { engine, plan } = createHarness();
      await expectRejectionCode(
        engine.startPreview({ ...plan, ...changes }),
        'ERR_UNSUPPORTED_PLAN',
      );
    },
  );

  it.each(['startRecording', 'setVerticalZoom', 'resetFocus', 'setTorch'])(
    'rejects %s without a preview',
    async (method) => {
      const { engine } = createHarness();
      await expectRejectionCode(engine[method](), 'ERR_INVALID_STATE');
    },
  );

  it.each(['pauseRecording', 'resumeRecording', 'captureStill'])(
    'rejects %s without a take',
    async (method) => {
      const { engine, plan } = createHarness();
      await engine.startPreview(plan);
      await expectRejectionCode(engine[method](), 'ERR_INVALID_STATE');
    },
  );

  it.each(['startPreview', 'startRecording', 'resumeRecording'])(
    'rejects %s while a take is recording',
    async (method) => {
      const { engine, startTake } = createHarness();
      await startTake(1000);
      await expectRejectionCode(engine[method](), 'ERR_INVALID_STATE');
    },
  );

  it('refuses to record in a critical thermal state', async () => {
    const { engine, startTake } = createHarness();
    await engine.simulateThermalState('critical');
    await expectRejectionCode(startTake(0), 'ERR_THERMAL_CRITICAL');
  });
});

describe('stop reasons', () => {
  it.each([
    ['teardown', (engine) => engine.stopPreview()],
    ['thermal', (engine) => engine.simulateThermalState('critical')],
    ['cameraDisconnected', (engine) => engine.simulatePreviewState('interrupted')],
  ])('finishes a take with %s', async (stopReason, triggerStop) => {
    const { engine, results, startTake } = createHarness();
    await startTake(1000);
    await triggerStop(engine);
    expect(results).toMatchObject([{ stopReason }]);
  });

  it('reports only the first of two simultaneous stops', async () => {
    const { engine, results, startTake } = createHarness();
    await startTake(1000);
    await Promise.all([engine.simulateStop('call'), engine.stopRecording()]);
    expect(results).toMatchObject([{ stopReason: 'call' }]);
  });

  it('stops once free space is strictly below the threshold', async () => {
    const { results, startTake } = createHarness({ freeBytes: 204_000_000 });
    await startTake(10_000);
    expect(results).toMatchObject([{ stopReason: 'lowStorage', vertical: { durationMs: 3000 } }]);
  });

  it.each([
    ['writer-error', 'writerError'],
    ['interruption', 'call'],
  ])('stops after two seconds under the fault %s', async (fault, stopReason) => {
    const { results, startTake } = createHarness({ fault });
    await startTake(5000);
    expect(results).toMatchObject([{ stopReason, vertical: { durationMs: 2000 } }]);
  });
});

describe('events', () => {
  it('reports the thermal state under hot-phone when the preview starts', async () => {
    const { engine, plan, collectEvents } = createHarness({ fault: 'hot-phone' });
    const events = collectEvents('thermalStateChanged');
    await engine.startPreview(plan);
    expect(events).toEqual([{ state: 'serious' }]);
  });

  it('stays interrupted when the plan changes during an interruption', async () => {
    const { engine, plan, collectEvents } = createHarness({ fault: 'preview-interrupted' });
    await engine.startPreview(plan);
    const events = collectEvents('previewStateChanged');
    await engine.startPreview({ ...plan, fps: 24 });
    expect(events).toEqual([{ state: 'interrupted' }]);
  });

  it.each([
    ['microphone-silent', -120],
    ['microphone-clipping', 0],
  ])('reports the level under %s ten times a second', async (fault, peakDb) => {
    const { collectEvents, startTake } = createHarness({ fault });
    const events = collectEvents('audioLevelChanged');
    await startTake(1000);
    expect(events).toEqual(Array(10).fill({ peakDb }));
  });

  it('changes to the built-in input when the microphone is unplugged', async () => {
    const { collectEvents, startTake } = createHarness({ fault: 'microphone-unplugged' });
    const events = collectEvents('audioInputChanged');
    await startTake(3000);
    expect(events).toMatchObject([{ isBuiltIn: false }, { isBuiltIn: true }]);
  });

  it('consumes a hardware button only while the preview runs', async () => {
    const { engine, plan, collectEvents } = createHarness();
    const events = collectEvents('hardwareButtonPressed');
    engine.simulateHardwareButton();
    await engine.startPreview(plan);
    engine.simulateHardwareButton();
    expect(events).toHaveLength(1);
  });
});
