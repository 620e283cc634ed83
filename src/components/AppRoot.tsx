import { ExpoRoot } from 'expo-router';

import { type AppProps, AppProvider } from './AppProvider';

const routeContext = require.context('../../app');

export function AppRoot(props: AppProps) {
  return (
    <AppProvider {...props}>
      <ExpoRoot context={routeContext} />
    </AppProvider>
  );
}
