import { flushWork } from '../../test/support/fakeClock';
import {
  dismissNotices,
  launchStores,
  launchWithActiveTake,
  listNotices,
  relaunchStores,
} from '../../test/support/launchStores';

const LANDSCAPE_GRAVITY = { x: -1, y: 0, z: 0 };

function getSetup(app) {
  return app.setupStore.getState().setup;
}

function selectFormatByWidth(app, width) {
  const { device, setup } = app.setupStore.getState();
  const formats = device.catalog[setup.format.lens];
  app.setupStore.selectFormat(formats.find(({ sensorSize }) => sensorSize.width === width));
}

describe('the format', () => {
  it('is the largest one at first launch', async () => {
    const app = await launchStores();

    expect(getSetup(app).format.sensorSize).toEqual({ width: 4032, height: 3024 });
  });

  it('survives a relaunch', async () => {
    const app = await launchStores();
    selectFormatByWidth(app, 3840);

    const relaunchedApp = await relaunchStores(app);

    expect(getSetup(relaunchedApp).format.sensorSize).toEqual({ width: 3840, height: 2160 });
  });

  it('is restored after a switch to dual lens and back', async () => {
    const app = await launchStores();
    selectFormatByWidth(app, 3264);
    app.setupStore.selectMode('dual');

    app.setupStore.selectMode('single');

    expect(getSetup(app).format.sensorSize).toEqual({ width: 3264, height: 2448 });
  });

  it('turns log off with a notice when it has no log profile', async () => {
    const app = await launchStores({ settings: { logEnabled: true } });

    selectFormatByWidth(app, 3264);

    expect(app.settingsStore.getState().logEnabled).toBe(false);
    expect(listNotices(app)).toMatchObject([{ title: 'Log is off' }]);
  });

  it('changes without a notice when every setting fits', async () => {
    const app = await launchStores({ settings: { logEnabled: true } });

    selectFormatByWidth(app, 3840);

    expect(listNotices(app)).toEqual([]);
  });
});

describe('dual-lens mode', () => {
  it('takes the vertical output from the main camera and the horizontal from the ultra-wide', async () => {
    const app = await launchStores();

    app.setupStore.selectMode('dual');

    expect(app.setupStore.getState().plan).toMatchObject({
      vertical: { cameraId: 'wide' },
      horizontal: { cameraId: 'ultrawide' },
    });
  });

  it('leaves the front camera with a notice', async () => {
    const app = await launchStores({ settings: { cameraFacing: 'front' } });

    app.setupStore.selectMode('dual');

    expect(getSetup(app).settings.cameraFacing).toBe('back');
    expect(listNotices(app)).toMatchObject([{ title: 'Switched to the rear cameras' }]);
  });
});

describe('the front camera', () => {
  it('uses its own largest format', async () => {
    const app = await launchStores();

    app.setupStore.switchCamera();

    expect(getSetup(app).format.sensorSize).toEqual({ width: 3088, height: 2316 });
  });

  it('runs with mirrored previews', async () => {
    const app = await launchStores();

    app.setupStore.switchCamera();
    await flushWork();

    expect(app.services.captureEngine.session.plan).toMatchObject({
      vertical: { cameraId: 'front', isPreviewMirrored: true },
      horizontal: { cameraId: 'front', isPreviewMirrored: true },
    });
  });

  it('leaves dual-lens mode with a notice', async () => {
    const app = await launchStores({ settings: { lastMode: 'dual' } });

    app.setupStore.switchCamera();

    expect(getSetup(app).settings.lastMode).toBe('single');
    expect(listNotices(app)).toMatchObject([{ title: 'Switched to Single lens' }]);
  });

  it('restores dual-lens mode on the switch to the rear cameras', async () => {
    const app = await launchStores({ settings: { lastMode: 'dual' } });
    app.setupStore.switchCamera();

    app.setupStore.switchCamera();

    expect(getSetup(app).settings.lastMode).toBe('dual');
  });
});

describe('settings that the front camera lacks', () => {
  const REAR_SETTINGS = { fps: 60, logEnabled: true, stabilization: 'cinematicExtended' };

  async function switchToFrontCamera() {
    const lastFormatIds = { wide: 'wide-3840x2160' };
    const app = await launchStores({ settings: { ...REAR_SETTINGS, lastFormatIds } });
    app.setupStore.switchCamera();
    await flushWork();
    return app;
  }

  it('are adjusted with a notice', async () => {
    const app = await switchToFrontCamera();

    expect(getSetup(app).settings).toMatchObject({ fps: 30, logEnabled: false });
    expect(listNotices(app)).toMatchObject([{ title: 'Log is off' }]);
  });

  it('are not announced again when another setting changes', async () => {
    const app = await switchToFrontCamera();
    dismissNotices(app);

    app.setupStore.changeSettings({ saveTarget: 'app' });

    expect(listNotices(app)).toEqual([]);
  });

  it('return with the rear camera after another setting has changed', async () => {
    const app = await switchToFrontCamera();
    app.setupStore.changeSettings({ saveTarget: 'app' });

    app.setupStore.switchCamera();

    expect(getSetup(app).settings).toMatchObject(REAR_SETTINGS);
  });

  it('return with the rear camera after a relaunch', async () => {
    const app = await relaunchStores(await switchToFrontCamera());

    app.setupStore.switchCamera();

    expect(getSetup(app).settings).toMatchObject(REAR_SETTINGS);
  });
});

it('plans the landscape sizes after a landscape gravity reading', async () => {
  const app = await launchStores();

  app.setupStore.applyGravity(LANDSCAPE_GRAVITY);

  expect(app.setupStore.getState().plan).toMatchObject({
    vertical: { outputSize: { width: 1700, height: 3024 } },
    horizontal: { outputSize: { width: 4032, height: 2268 } },
  });
});

it.each([
  ['format', (app) => selectFormatByWidth(app, 3840)],
  ['mode', (app) => app.setupStore.selectMode('dual')],
  ['camera', (app) => app.setupStore.switchCamera()],
  ['orientation', (app) => app.setupStore.applyGravity(LANDSCAPE_GRAVITY)],
])('ignores a change of %s during a take', async (_name, changeSetup) => {
  const app = await launchWithActiveTake();
  const stateAtStart = app.setupStore.getState();

  changeSetup(app);

  expect(app.setupStore.getState()).toBe(stateAtStart);
});

it.each([
  { codec: 'h264' },
  { container: 'mp4' },
  { fps: 24 },
  { stabilization: 'standard' },
  { logEnabled: true },
  { autoConvertRec709: true },
  { saveTarget: 'app' },
  { photoFormat: 'heif' },
])('ignores the setting %j during a take', async (changes) => {
  const app = await launchWithActiveTake();

  app.setupStore.changeSettings(changes);

  expect(app.settingsStore.getState()).not.toMatchObject(changes);
});
