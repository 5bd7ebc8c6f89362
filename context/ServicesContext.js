import { createContext, use } from 'react';

/** Holds the `services` object that the entry point built. */
export const ServicesContext = createContext(null);

export function useServices() {
  return use(ServicesContext);
}
