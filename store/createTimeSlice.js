import { toDay } from '../utils/calendar';

/** Holds the time at which selectors evaluate the 4 h rule and the calendar, so that they stay pure. */
export function createTimeSlice({ store, services }) {
  function readTime() {
    const evaluatedAt = services.clock.now();
    return { evaluatedAt, today: toDay(evaluatedAt) };
  }

  function refreshTime() {
    store.setState(readTime());
  }

  return {
    initialState: readTime(),
    actions: { refreshTime },
    start: () => services.appState.subscribe((isActive) => isActive && refreshTime()),
  };
}
