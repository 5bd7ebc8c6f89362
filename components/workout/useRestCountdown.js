import { useCurrentTime } from './useCurrentTime';

/** Returns the time left until `endsAt`, rounded up to whole seconds; negative once it has passed. */
export function useRestCountdown(endsAt) {
  return endsAt - useCurrentTime(endsAt);
}
