import { selectLatestSet } from '../workouts/workoutSelectors';

/** When the rest after the latest set began, or null without a set or with the timer off. */
export function selectRestStartedAt(state) {
  return state.settings.restTimer ? (selectLatestSet(state)?.createdAt ?? null) : null;
}

/** When that rest ends, which may be in the past; null if there is none or it was skipped. */
export function selectRestEndsAt(state) {
  const startedAt = selectRestStartedAt(state);
  if (startedAt === null) return null;
  if (state.restOverride?.startedAt === startedAt) return state.restOverride.endsAt;
  return startedAt + state.settings.restSeconds * 1000;
}
