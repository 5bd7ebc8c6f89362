import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../../context/ServicesContext';

const TICK_MS = 1000;

/**
 * Returns the current time, rounded down to a whole number of seconds from `originTime`, and
 * renders again each second while the app is in the foreground. Keep the caller small.
 */
export function useCurrentTime(originTime = 0) {
  const { clock, appState } = useServices();

  const getTickTime = useCallback(
    () => originTime + Math.floor((clock.now() - originTime) / TICK_MS) * TICK_MS,
    [clock, originTime],
  );

  const subscribe = useCallback(
    (onTick) => {
      let timeoutId;
      function runTick() {
        clearTimeout(timeoutId);
        if (!appState.isActive()) return;
        timeoutId = setTimeout(runTick, getTickTime() + TICK_MS - clock.now());
        onTick();
      }
      const unsubscribe = appState.subscribe(runTick);
      runTick();
      return () => {
        clearTimeout(timeoutId);
        unsubscribe();
      };
    },
    [appState, clock, getTickTime],
  );

  return useSyncExternalStore(subscribe, getTickTime);
}
