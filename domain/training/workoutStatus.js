// A workout's status is derived, never written back: a stored automatic finish would overwrite
// what another device logged offline.
import { WORKOUT_IDLE_TIMEOUT_MS } from '../../constants/limits';

function isIdle(workoutLog, now) {
  return now - workoutLog.lastActivityAt >= WORKOUT_IDLE_TIMEOUT_MS;
}

/** Returns the workout in progress, or null. Of two active workouts, the later one wins. */
export function findActiveWorkoutLog(timeline, now) {
  return timeline.findLast((log) => log.workout.status === 'active' && !isIdle(log, now)) ?? null;
}

/** Returns the latest workout if it is finished and its last set is recent, or else null. */
export function findResumableWorkoutLog(timeline, now) {
  const workoutLog = timeline.findLast(({ sets }) => sets.length > 0);
  if (!workoutLog || isIdle(workoutLog, now)) return null;
  return findActiveWorkoutLog(timeline, now) ? null : workoutLog;
}

/** A workout that was never finished ends at its last set. */
export function getEndTime({ workout, lastActivityAt }) {
  return workout.endedAt ?? lastActivityAt;
}

/** Returns the duration in milliseconds, or null if it is unknown or a forgotten Finish. */
export function getWorkoutDuration(workoutLog) {
  const endedAt = getEndTime(workoutLog);
  const durationMs = endedAt - workoutLog.workout.startedAt;
  const isForgottenFinish = endedAt - workoutLog.lastActivityAt > WORKOUT_IDLE_TIMEOUT_MS;
  return durationMs > 0 && !isForgottenFinish ? durationMs : null;
}
