import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/components/AppRoot';
import { createStores } from '@/stores/createStores';

import './browser/coveredScreens.css';
import './browser/sheets.css';
import { createBrowserServices } from './browser/createBrowserServices';
import { parseScenario } from './browser/scenario';
import type { FakeServices } from './fakes/createFakeServices';

declare global {
  /** For browser tests and the developer console. */
  var fakeServices: FakeServices;
  /** The benchmark sets this, to start measuring after the sample takes have been generated. */
  var onServicesCreated: (() => Promise<void>) | undefined;
}

async function launchApp(): Promise<void> {
  const services = await createBrowserServices(parseScenario(window.location.search));
  globalThis.fakeServices = services;
  await globalThis.onServicesCreated?.();
  const stores = createStores(services);
  registerRootComponent(() => <AppRoot services={services} stores={stores} />);
}

launchApp().catch((error: unknown) => {
  document.body.innerText = String(error);
  throw error;
});
