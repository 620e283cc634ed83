import { ContentStore } from './ContentStore';
import { createCanvasRenderer } from './createCanvasRenderer';
import { loadScene } from './loadScene';
import { persistStorage } from './persistStorage';
import { renderSample } from './renderSample';
import type { Scenario } from './scenario';
import { DEFAULT_FREE_BYTES } from '../devices/defaultFreeBytes';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { generateTakes } from '../samples/generateTakes';

const VOLUME_BUTTON_KEY = 'v';

function forwardWindowEvents({ captureEngine, motionSensor }: FakeServices): void {
  const updateOrientation = () => {
    const isLandscape = window.innerWidth > window.innerHeight;
    motionSensor.setOrientation(isLandscape ? 'landscapeLeft' : 'portrait');
  };
  updateOrientation();
  window.addEventListener('resize', updateOrientation);
  window.addEventListener('keydown', ({ key, repeat }) => {
    if (key === VOLUME_BUTTON_KEY && !repeat) captureEngine.simulateHardwareButton();
  });
}

export async function createBrowserServices(scenario: Scenario): Promise<FakeServices> {
  const { scene = 'sunset', takeCount, freeMb, ...options } = scenario;
  const contents = new ContentStore(takeCount === undefined);
  const renderer = createCanvasRenderer(await loadScene(scene), contents);
  const services = createFakeServices({ ...options, renderer });

  if (takeCount === undefined) await persistStorage(services.storage, contents);
  else await generateTakes(services.storage, takeCount, (sample) => renderSample(contents, sample));
  services.storage.setFreeBytes(freeMb === undefined ? DEFAULT_FREE_BYTES : freeMb * 1_000_000);
  forwardWindowEvents(services);
  return services;
}
