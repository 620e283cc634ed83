import { flushWork } from '../../test/support/fakeClock';
import { launchStores } from '../../test/support/launchStores';

function getStatus(app) {
  return app.previewStore.getState().status;
}

function recordStatuses(app) {
  const statuses = [];
  app.previewStore.subscribe(({ status }) => statuses.push(status));
  return statuses;
}

it.each([
  [undefined, 'running'],
  ['preview-interrupted', 'interrupted'],
  ['camera-unavailable', 'unavailable'],
  ['no-formats', 'unavailable'],
])('opens with fault %s in status %s', async (fault, expectedStatus) => {
  const app = await launchStores({ fault });

  expect(getStatus(app)).toBe(expectedStatus);
});

it.each(['camera-unavailable', 'no-formats'])('runs on a retry after %s', async (fault) => {
  const app = await launchStores({ fault });
  app.services.setFault(null);

  await app.previewStore.openPreview();

  expect(getStatus(app)).toBe('running');
});

it('releases the camera on close', async () => {
  const app = await launchStores();

  await app.previewStore.closePreview();

  expect(app.services.captureEngine.session).toBeNull();
});

it('releases the camera when closed while it is starting', async () => {
  const app = await launchStores({ opensPreview: false });
  app.services.captureEngine.addListener('previewStateChanged', app.previewStore.closePreview);

  await app.previewStore.openPreview();
  await flushWork();

  expect(getStatus(app)).toBe('stopped');
  expect(app.services.captureEngine.session).toBeNull();
});

it('leaves the camera off when a setting changes while it is closed', async () => {
  const app = await launchStores();
  await app.previewStore.closePreview();

  app.setupStore.changeSettings({ fps: 24 });
  await flushWork();

  expect(app.services.captureEngine.session).toBeNull();
});

it('passes through starting when the camera changes', async () => {
  const app = await launchStores();
  const statuses = recordStatuses(app);

  app.setupStore.switchCamera();
  await flushWork();

  expect(statuses).toEqual(['starting', 'running']);
});

it('applies a rotation without a restart', async () => {
  const app = await launchStores();
  const statuses = recordStatuses(app);

  app.setupStore.applyGravity({ x: -1, y: 0, z: 0 });
  await flushWork();

  expect(app.services.captureEngine.session.plan.vertical.rotationDeg).toBe(0);
  expect(statuses).toEqual([]);
});

it('ends on the last of several quick changes', async () => {
  const app = await launchStores();

  for (const fps of [24, 30, 25]) app.setupStore.changeSettings({ fps });
  await app.previewStore.waitForPlan();

  expect(app.services.captureEngine.session.plan.fps).toBe(25);
});

it('runs again when an interruption ends', async () => {
  const app = await launchStores({ fault: 'preview-interrupted' });

  await app.services.captureEngine.simulatePreviewState('running');

  expect(getStatus(app)).toBe('running');
});

it('becomes unavailable when the engine reports a failure', async () => {
  const app = await launchStores();

  await app.services.captureEngine.simulatePreviewState('failed');

  expect(getStatus(app)).toBe('unavailable');
});
