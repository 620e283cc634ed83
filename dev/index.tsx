import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/components/AppRoot';

import { createBrowserServices } from './browser/createBrowserServices';
import { parseScenario } from './browser/scenario';
import type { FakeServices } from './fakes/createFakeServices';

declare global {
  /** For browser tests and the developer console. */
  var fakeServices: FakeServices;
}

async function launchApp(): Promise<void> {
  const services = await createBrowserServices(parseScenario(window.location.search));
  globalThis.fakeServices = services;
  // The benchmark measures from this mark, which excludes the generation of sample takes.
  performance.mark('app-render-start');
  registerRootComponent(() => <AppRoot services={services} />);
}

launchApp().catch((error: unknown) => {
  document.body.innerText = String(error);
  throw error;
});
