import { act, renderRouter, screen, userEvent } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { AppProvider } from '@/components/AppProvider';
import { createStores } from '@/stores/createStores';

import {
  createFakeServices,
  type FakeOptions,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';

interface RenderOptions extends FakeOptions {
  path?: string;
  /** Fakes that the test has prepared. They replace the other fake options. */
  services?: FakeServices;
}

/** Advances the fake timers, and flushes the promises and renders that follow. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the real routes on the fakes, with fake timers and by default every permission. */
export async function renderApp({
  path = '/',
  services: prepared,
  ...options
}: RenderOptions = {}) {
  const services = prepared ?? createFakeServices({ permissions: 'granted', ...options });
  const stores = createStores(services);
  const wrapper = ({ children }: PropsWithChildren) => (
    <AppProvider services={services} stores={stores}>
      {children}
    </AppProvider>
  );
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
