import { ExpoRoot } from 'expo-router';

import type { Services } from '@/services/Services';

import { AppProvider } from './AppProvider';

const routeContext = require.context('../../app');

export function AppRoot({ services }: { services: Services }) {
  return (
    <AppProvider services={services}>
      <ExpoRoot context={routeContext} />
    </AppProvider>
  );
}
