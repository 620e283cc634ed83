import type { PropsWithChildren } from 'react';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/Services';

export function AppProvider({ services, children }: PropsWithChildren<{ services: Services }>) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}
