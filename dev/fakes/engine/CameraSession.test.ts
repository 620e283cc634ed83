import { createHarness, expectRejectionCode } from '../../../test/support/fakeEngineHarness';

async function startPreview(lastMode = 'single') {
  const { engine, plan } = createHarness({ settings: { lastMode } });
  await engine.startPreview(plan);
  return { engine, plan };
}

it.each([
  [0.5, 1],
  [4, 4],
  [20, 8],
])('applies the zoom factor %d as %d', async (factor, expectedZoom) => {
  const { engine } = await startPreview('dual');
  await engine.setVerticalZoom(factor);
  expect(engine.session.verticalZoom).toBe(expectedZoom);
});

it.each([
  ['single', 1],
  ['dual', 0],
])('in %s mode, a vertical bias of 1 EV gives horizontal %d EV', async (mode, expectedEv) => {
  const { engine } = await startPreview(mode);
  await engine.setExposureBias('vertical', 1);
  expect(engine.session.getMetering('horizontal').exposureBiasEv).toBe(expectedEv);
});

it('releases the lock when a new focus point is set', async () => {
  const { engine } = await startPreview();
  await engine.lockFocusPoint('vertical', { x: 0.5, y: 0.5 });
  await engine.setFocusPoint('vertical', { x: 0.4, y: 0.4 });
  expect(engine.session.getMetering('vertical').isLocked).toBe(false);
});

it('keeps the controls when a plan changes only a crop', async () => {
  const { engine, plan } = await startPreview();
  await engine.setTorch(true);
  const cropRect = { ...plan.vertical.cropRect, x: 0 };
  await engine.startPreview({ ...plan, vertical: { ...plan.vertical, cropRect } });
  expect(engine.session.isTorchEnabled).toBe(true);
});

it('resets the controls when a plan changes the frame rate', async () => {
  const { engine, plan } = await startPreview();
  await engine.setTorch(true);
  await engine.startPreview({ ...plan, fps: 24 });
  expect(engine.session.isTorchEnabled).toBe(false);
});

it('resets the controls when it resumes from an interruption', async () => {
  const { engine } = await startPreview('dual');
  await engine.setVerticalZoom(4);
  await engine.simulatePreviewState('interrupted');
  await engine.simulatePreviewState('running');
  expect(engine.session.verticalZoom).toBe(1);
});

it.each([{ width: 1698 }, { x: 2334 }, { x: -2 }])('rejects a crop with %j', async (changes) => {
  const { engine, plan } = await startPreview();
  const cropRect = { ...plan.vertical.cropRect, ...changes };
  await expectRejectionCode(engine.setCropRect('vertical', cropRect), 'ERR_INVALID_ARGUMENT');
});
