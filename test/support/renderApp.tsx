import { act, renderRouter, screen, userEvent } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import type { Settings } from '@/capture/settings';
import { AppProvider } from '@/components/AppProvider';
import { createStores } from '@/stores/createStores';

import { storeSettings } from './storedData';
import {
  createFakeServices,
  type FakeOptions,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';

export interface RenderOptions extends FakeOptions {
  path?: string;
  /** Stored before the launch. */
  settings?: Partial<Settings>;
  /** Runs directly before the launch. */
  prepareServices?: (services: FakeServices) => unknown;
  /** Existing fakes, such as those of a relaunch. They replace the `FakeOptions`. */
  services?: FakeServices;
}

/** Advances the fake timers, and flushes the promises and renders that follow. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Creates the stores, and returns a component that provides them with `services`. */
export function createAppWrapper(services: FakeServices) {
  const stores = createStores(services);
  return function AppWrapper({ children }: PropsWithChildren) {
    return (
      <AppProvider services={services} stores={stores}>
        {children}
      </AppProvider>
    );
  };
}

/** Launches the real routes on the fakes, with fake timers and by default every permission. */
export async function renderApp({
  path = '/',
  settings,
  prepareServices,
  ...options
}: RenderOptions = {}) {
  const services = options.services ?? createFakeServices({ permissions: 'granted', ...options });
  if (settings) storeSettings(services, settings);
  prepareServices?.(services);
  const wrapper = createAppWrapper(services);

  renderRouter('./app', { initialUrl: path, wrapper });
  await advanceTime(0);

  /** Mounts the root again in the same process, as Android does for a new activity. */
  async function remountApp() {
    screen.unmount();
    renderRouter('./app', { initialUrl: path, wrapper });
    await advanceTime(0);
  }

  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
  return { services, user, remountApp };
}
