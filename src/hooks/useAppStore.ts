import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { AppStore, StoreState } from '../store/storeTypes';

export const AppStoreContext = createContext<AppStore | null>(null);

/** For reading the latest state inside an event handler, without subscribing to it. */
export function useStoreApi(): AppStore {
  const store = useContext(AppStoreContext);
  if (!store) {
    throw new Error('useStoreApi requires an AppStoreContext provider');
  }
  return store;
}

/** `selector` must return a stored value or an action; derive new objects with `useMemo`. */
export function useAppStore<Selection>(selector: (state: StoreState) => Selection): Selection {
  return useStore(useStoreApi(), selector);
}
