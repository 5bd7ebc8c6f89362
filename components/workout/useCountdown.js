import { useCurrentTime } from './useCurrentTime';

/** Returns the time left until `endsAt`, rounded up to whole seconds; negative once it has passed. */
export function useCountdown(endsAt) {
  return endsAt - useCurrentTime(endsAt);
}
