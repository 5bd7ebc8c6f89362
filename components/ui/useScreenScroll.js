import { createContext, use } from 'react';

export const ScreenScrollContext = createContext({ isScrolled: false, onScroll: undefined });

/**
 * Returns `{ isScrolled, onScroll }` of the enclosing Screen. A list that replaces the Screen's own
 * scroll view passes `onScroll` on, so that the pinned header follows it.
 */
export function useScreenScroll() {
  return use(ScreenScrollContext);
}
