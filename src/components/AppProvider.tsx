import { useState, type PropsWithChildren } from 'react';

import { ServicesContext } from '@/hooks/useServices';
import { StoresContext } from '@/hooks/useStores';
import type { Services } from '@/services/Services';
import { createStores } from '@/stores/createStores';

export function AppProvider({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [stores] = useState(() => createStores(services));
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>{children}</StoresContext>
    </ServicesContext>
  );
}
