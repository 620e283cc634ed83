import { createContext, use } from 'react';

import type { Stores } from '@/stores/createStores';

export const StoresContext = createContext<Stores | null>(null);

/** Returns the stores without subscribing. Read state with zustand's `useStore(store, selector)`. */
export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores requires an AppProvider ancestor');
  return stores;
}
