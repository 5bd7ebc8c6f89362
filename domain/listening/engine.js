const HOUR_MS = 60 * 60 * 1000;

// Apple allows a device 1,000 network requests per hour, shared by all apps.
const MAX_NETWORK_STARTS_PER_HOUR = 900;

export function getRecentNetworkStarts({ networkStartTimes }, now) {
  return networkStartTimes.filter((startTime) => now - startTime < HOUR_MS);
}

/** Returns `{ engine }` for the next request, or `{ blockReason }` if none is usable. */
export function chooseEngine(state, { now, isOnline }) {
  if (state.canUseOnDevice) return { engine: 'onDevice' };
  if (!isOnline) return { blockReason: 'offline' };
  if (!state.canUseNetwork) return { blockReason: 'networkNotAllowed' };
  if (getRecentNetworkStarts(state, now).length >= MAX_NETWORK_STARTS_PER_HOUR) {
    return { blockReason: 'rateLimited' };
  }
  return { engine: 'network' };
}
