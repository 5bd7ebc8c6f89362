import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createAppStore } from '../store/createAppStore';
import { useServices } from './ServicesContext';

const StoreContext = createContext(null);

export function StoreProvider({ children }) {
  const services = useServices();
  const [appStore] = useState(() => createAppStore(services));

  useEffect(() => {
    appStore.start();
    return appStore.stop;
  }, [appStore]);

  return <StoreContext value={appStore}>{children}</StoreContext>;
}

/** Subscribes to `selector(state, ...args)`, which must return a stable value for one state. */
export function useAppState(selector, ...args) {
  return useStore(use(StoreContext).store, (state) => selector(state, ...args));
}

export function useActions() {
  return use(StoreContext).actions;
}
