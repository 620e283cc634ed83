import { pressControl } from './controls';
import { advanceTime, renderApp, type RenderOptions } from './renderApp';
import { getSamplePath, SAMPLE_INDICES, type SampleName } from './sampleTakes';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { generateTakes } from '../../dev/samples/generateTakes';

/** Covers the loading of takes and the closing of a sheet, and is shorter than a banner. */
const SETTLE_TIME_MS = 300;

/** Launches at `path` on the first `takeCount` sample takes. */
export async function renderSamples(path: string, takeCount: number, options: RenderOptions = {}) {
  const services = createFakeServices({ permissions: 'granted', ...options });
  await generateTakes(services.storage, takeCount);
  const { user, remountApp } = await renderApp({ ...options, path, services });
  await advanceTime(SETTLE_TIME_MS);

  async function pressAndSettle(role: string, name: string | RegExp) {
    await pressControl(user, role, name);
    await advanceTime(SETTLE_TIME_MS);
  }

  return {
    services,
    user,
    remountApp,
    pressLink: (name: RegExp) => pressAndSettle('link', name),
    pressButton: (name: string) => pressAndSettle('button', name),
    chooseOption: (name: string) => pressAndSettle('radio', name),
  };
}

export function renderSampleTake(name: SampleName, options?: RenderOptions) {
  return renderSamples(getSamplePath(name), SAMPLE_INDICES[name] + 1, options);
}
