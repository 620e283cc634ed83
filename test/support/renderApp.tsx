import { act, renderRouter, userEvent } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { AppProvider } from '@/components/AppProvider';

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
  const wrapper = ({ children }: PropsWithChildren) => (
    <AppProvider services={services}>{children}</AppProvider>
  );
  renderRouter('./app', { initialUrl: path, wrapper });
  await advanceTime(0);
  return { services, user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }) };
}
