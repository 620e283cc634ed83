import type { PropsWithChildren } from 'react';

import { ServicesContext } from '@/hooks/useServices';
import { StoresContext } from '@/hooks/useStores';
import type { Services } from '@/services/Services';
import type { Stores } from '@/stores/createStores';

export interface AppProps {
  services: Services;
  /**
   * One set per process. Android mounts the root again for each new activity, while a save or a
   * conversion from the previous one may still be running.
   */
  stores: Stores;
}

export function AppProvider({ services, stores, children }: PropsWithChildren<AppProps>) {
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>{children}</StoresContext>
    </ServicesContext>
  );
}
