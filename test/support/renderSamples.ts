import { screen } from 'expo-router/testing-library';

import { advanceTime, renderApp } from './renderApp';
import { getSamplePath, SAMPLE_INDICES, type SampleName } from './sampleTakes';
import {
  createFakeServices,
  type FakeOptions,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';
import { generateTakes } from '../../dev/samples/generateTakes';

interface SampleOptions extends FakeOptions {
  /** Runs after the takes are stored and before the launch. */
  prepareServices?: (services: FakeServices) => unknown;
}

/** Covers the loading of takes and the closing of a sheet, and is shorter than a banner. */
const SETTLE_TIME_MS = 300;

/** Launches at `path` on the first `takeCount` sample takes. */
export async function renderSamples(
  path: string,
  takeCount: number,
  { prepareServices, ...options }: SampleOptions = {},
) {
  const services = createFakeServices({ permissions: 'granted', ...options });
  await generateTakes(services.storage, takeCount);
  prepareServices?.(services);
  const { user, remountApp } = await renderApp({ path, services });
  await advanceTime(SETTLE_TIME_MS);

  async function pressControl(role: string, name: string | RegExp) {
    await user.press(screen.getByRole(role, { name }));
    await advanceTime(SETTLE_TIME_MS);
  }

  return {
    services,
    user,
    remountApp,
    pressControl,
    pressButton: (name: string) => pressControl('button', name),
    chooseOption: (name: string) => pressControl('radio', name),
  };
}

export function renderSampleTake(name: SampleName, options?: SampleOptions) {
  return renderSamples(getSamplePath(name), SAMPLE_INDICES[name] + 1, options);
}
