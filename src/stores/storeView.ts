import type { StoreApi } from 'zustand/vanilla';

/** The read-only side of a store: what zustand's `useStore` needs. */
export type StoreView<State> = Omit<StoreApi<State>, 'setState'>;

export function createStoreView<State>({
  getState,
  getInitialState,
  subscribe,
}: StoreView<State>): StoreView<State> {
  return { getState, getInitialState, subscribe };
}
