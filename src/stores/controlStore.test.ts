import { buildCamera, buildCaps, buildSourceFormat } from '../../test/support/captureBuilders';
import { flushWork } from '../../test/support/fakeClock';
import { launchStores, launchWithActiveTake, listNotices } from '../../test/support/launchStores';

const DUAL_LENS = { settings: { lastMode: 'dual' } };
const CENTER = { x: 0.5, y: 0.5 };

function getSession(app) {
  return app.services.captureEngine.session;
}

function dragCrop(app, outputKind, translation) {
  app.controlStore.beginCropDrag(outputKind);
  return app.controlStore.dragCrop(outputKind, translation);
}

describe('zoom', () => {
  it.each([
    [0.5, 1],
    [2.5, 2.5],
    [20, 8],
  ])('turns a request for %d× into %d×', async (requestedFactor, expectedFactor) => {
    const app = await launchStores(DUAL_LENS);

    await app.controlStore.setZoom(requestedFactor);

    expect(app.controlStore.getState().zoomFactor).toBe(expectedFactor);
  });

  it('returns to 1× in single-lens mode', async () => {
    const app = await launchStores(DUAL_LENS);
    await app.controlStore.setZoom(4);

    app.setupStore.selectMode('single');

    expect(app.controlStore.getState().zoomFactor).toBe(1);
  });

  it('is applied again after a setting restarts the cameras', async () => {
    const app = await launchStores(DUAL_LENS);
    await app.controlStore.setZoom(4);

    app.setupStore.changeSettings({ fps: 24 });
    await flushWork();

    expect(getSession(app)).toMatchObject({ plan: { fps: 24 }, verticalZoom: 4 });
  });
});

describe('the torch', () => {
  it('turns on during a take', async () => {
    const app = await launchWithActiveTake();

    await app.controlStore.toggleTorch();

    expect(getSession(app).isTorchEnabled).toBe(true);
  });

  it('shows as off, with a notice, when the engine rejects the call', async () => {
    const app = await launchStores();
    jest.spyOn(app.services.captureEngine, 'setTorch').mockRejectedValue(new Error('rejected'));

    await app.controlStore.toggleTorch();

    expect(app.controlStore.getState().isTorchEnabled).toBe(false);
    expect(listNotices(app)).toMatchObject([{ title: 'Couldn’t switch the torch' }]);
  });

  it('shows as off after an interruption', async () => {
    const app = await launchStores();
    await app.controlStore.toggleTorch();
    await app.services.captureEngine.simulatePreviewState('interrupted');

    await app.services.captureEngine.simulatePreviewState('running');

    expect(app.controlStore.getState().isTorchEnabled).toBe(false);
  });
});

describe('focus', () => {
  it.each([
    ['back', 1],
    ['front', 0],
  ])('maps the left edge of the %s preview to sensor y %d', async (cameraFacing, expectedY) => {
    const app = await launchStores({ settings: { cameraFacing } });

    await app.controlStore.setFocusTarget('horizontal', { x: 0, y: 0.5 }, false);

    expect(getSession(app).getMetering('horizontal').focusPoint.y).toBe(expectedY);
  });

  it('locks on request', async () => {
    const app = await launchStores();

    await app.controlStore.setFocusTarget('vertical', CENTER, true);

    expect(getSession(app).getMetering('vertical').isLocked).toBe(true);
  });

  it('shows no lock on a camera that cannot lock', async () => {
    const app = await launchStores({ device: 'single-lens' });

    await app.controlStore.setFocusTarget('vertical', CENTER, true);

    expect(app.controlStore.getState().focusTarget.isLocked).toBe(false);
  });

  it('releases the lock of one camera when the other one is focused', async () => {
    const app = await launchStores(DUAL_LENS);
    await app.controlStore.setFocusTarget('vertical', CENTER, true);

    await app.controlStore.setFocusTarget('horizontal', CENTER, false);

    expect(getSession(app).getMetering('vertical').isLocked).toBe(false);
    expect(getSession(app).getMetering('horizontal').focusPoint).not.toBeNull();
  });

  it('unlocks with a notice when the preview restarts', async () => {
    const app = await launchStores();
    await app.controlStore.setFocusTarget('vertical', CENTER, true);

    await app.previewStore.restartPreview();

    expect(app.controlStore.getState().focusTarget.isLocked).toBe(false);
    expect(listNotices(app)).toMatchObject([{ title: 'Focus and exposure are unlocked' }]);
  });

  it('becomes automatic again on reset', async () => {
    const app = await launchStores();
    await app.controlStore.setFocusTarget('vertical', CENTER, true);

    await app.controlStore.resetFocus();

    expect(getSession(app).getMetering('vertical')).toMatchObject({
      focusPoint: null,
      isLocked: false,
    });
  });
});

describe('exposure bias', () => {
  it.each([
    [0.5, 0.5],
    [5, 2],
    [-5, -2],
  ])('turns a change of %d EV into a bias of %d EV', async (deltaEv, expectedBiasEv) => {
    const app = await launchStores();
    await app.controlStore.setFocusTarget('vertical', CENTER, false);

    await app.controlStore.adjustExposureBias('vertical', deltaEv);

    expect(getSession(app).getMetering('vertical').exposureBiasEv).toBe(expectedBiasEv);
  });

  it('stops at the limit of a camera with a narrower range', async () => {
    const camera = buildCamera([buildSourceFormat(1920, 1080)], { maxExposureBiasEv: 1 });
    const app = await launchStores({ device: buildCaps([], { cameras: [camera] }) });
    await app.controlStore.setFocusTarget('vertical', CENTER, false);

    await app.controlStore.adjustExposureBias('vertical', 2);

    expect(app.controlStore.getState().focusTarget.biasEv).toBe(1);
  });

  it('does not change before a tap', async () => {
    const app = await launchStores();

    await app.controlStore.adjustExposureBias('vertical', 1);

    expect(getSession(app).getMetering('vertical').exposureBiasEv).toBe(0);
  });

  it.each([
    ['a lock', (app) => app.controlStore.setFocusTarget('vertical', CENTER, true)],
    ['a restart of the preview', (app) => app.previewStore.restartPreview()],
  ])('survives %s', async (_event, causeEvent) => {
    const app = await launchStores();
    await app.controlStore.setFocusTarget('vertical', CENTER, false);
    await app.controlStore.adjustExposureBias('vertical', -0.5);

    await causeEvent(app);

    expect(getSession(app).getMetering('vertical').exposureBiasEv).toBe(-0.5);
  });

  it('returns to zero on the next tap', async () => {
    const app = await launchStores();
    await app.controlStore.setFocusTarget('vertical', CENTER, false);
    await app.controlStore.adjustExposureBias('vertical', 1);

    await app.controlStore.setFocusTarget('vertical', CENTER, false);

    expect(getSession(app).getMetering('vertical').exposureBiasEv).toBe(0);
  });
});

describe('reframing', () => {
  const CENTERED_CROP = { x: 0, y: 378, width: 4032, height: 2268 };
  const LEFTMOST_CROP = { ...CENTERED_CROP, y: 756 };
  const FULL_DRAG_RIGHT = { x: 1, y: 0 };
  const LANDSCAPE_GRAVITY = { x: -1, y: 0, z: 0 };

  it('changes only the dragged crop during a take', async () => {
    const app = await launchWithActiveTake();
    const { plan } = getSession(app);

    await dragCrop(app, 'vertical', FULL_DRAG_RIGHT);

    expect(getSession(app).plan).toEqual({
      ...plan,
      vertical: { ...plan.vertical, cropRect: LEFTMOST_CROP },
    });
  });

  it('recenters on reset', async () => {
    const app = await launchStores();
    await dragCrop(app, 'vertical', FULL_DRAG_RIGHT);

    await app.controlStore.resetCrop('vertical');

    expect(getSession(app).plan.vertical.cropRect).toEqual(CENTERED_CROP);
  });

  it('keeps the crop when the preview restarts', async () => {
    const app = await launchStores();
    await dragCrop(app, 'vertical', FULL_DRAG_RIGHT);

    await app.previewStore.restartPreview();

    expect(getSession(app).plan.vertical.cropRect).toEqual(LEFTMOST_CROP);
  });

  it('moves the focus point with the crop', async () => {
    const app = await launchStores();
    await dragCrop(app, 'vertical', FULL_DRAG_RIGHT);

    await app.controlStore.setFocusTarget('vertical', CENTER, false);

    expect(getSession(app).getMetering('vertical').focusPoint).toEqual({ x: 0.5, y: 0.625 });
  });

  it('recenters when the orientation changes', async () => {
    const app = await launchStores();
    await dragCrop(app, 'vertical', FULL_DRAG_RIGHT);

    app.setupStore.applyGravity(LANDSCAPE_GRAVITY);

    expect(app.controlStore.getState().cropRects).toEqual({});
  });

  it('ignores the rest of a drag that began in another orientation', async () => {
    const app = await launchStores();
    app.controlStore.beginCropDrag('vertical');
    app.setupStore.applyGravity(LANDSCAPE_GRAVITY);

    await app.controlStore.dragCrop('vertical', FULL_DRAG_RIGHT);

    expect(app.controlStore.getState().cropRects).toEqual({});
  });
});
