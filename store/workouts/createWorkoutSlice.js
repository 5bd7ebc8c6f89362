import { MAX_NOTE_LENGTH } from '../../constants/limits';
import { createWorkout } from '../../domain/training/createRecords';
import { getEndTime } from '../../domain/training/workoutStatus';
import { toTimestamp } from '../../utils/calendar';
import { CodedError } from '../../utils/CodedError';
import {
  selectActiveWorkoutLog,
  selectResumableWorkoutLog,
  selectWorkoutLog,
} from './workoutSelectors';

function parseStartTime(localStartTime, now) {
  const startedAt = toTimestamp(localStartTime);
  if (startedAt <= now) return startedAt;
  throw new CodedError('invalidStartTime', `localStartTime ${localStartTime} is not in the past.`);
}

export function createWorkoutSlice({ store, database, actions }) {
  /** Stores the workout that `buildWorkout(state, now)` returns, if any, and resolves to its id. */
  async function saveWorkout(buildWorkout) {
    let workout;
    await database.saveRecords((now) => {
      actions.refreshTime();
      workout = buildWorkout(store.getState(), now);
      return { workouts: workout ? [workout] : [] };
    });
    return workout?.id ?? null;
  }

  function editWorkout(workoutId, getChanges) {
    return saveWorkout((state, now) => {
      const workoutLog = selectWorkoutLog(state, workoutId);
      if (!workoutLog) throw new CodedError('notFound', `Workout ${workoutId} does not exist.`);
      // A later set can keep a deleted workout visible; an edit must not hide it again.
      return { ...workoutLog.workout, deleted: false, ...getChanges(workoutLog, now) };
    });
  }

  /** Starts a workout. If one is active, it continues, and takes on `routineId` if that is given. */
  function startWorkout({ routineId = null } = {}) {
    return saveWorkout((state, now) => {
      const workout = selectActiveWorkoutLog(state)?.workout;
      if (!workout) return createWorkout({ startedAt: now, routineId });
      return { ...workout, deleted: false, routineId: routineId ?? workout.routineId };
    });
  }

  /** Resolves to the id of the finished workout, or to null if none was active. */
  function finishWorkout() {
    return saveWorkout((state, now) => {
      const workout = selectActiveWorkoutLog(state)?.workout;
      return workout && { ...workout, deleted: false, status: 'finished', endedAt: now };
    });
  }

  /** Resolves to the id of the resumed workout, or to null if none can be resumed. */
  function resumeWorkout() {
    return saveWorkout((state) => {
      const workout = selectResumableWorkoutLog(state)?.workout;
      return workout && { ...workout, deleted: false, status: 'active', endedAt: null };
    });
  }

  function addPastWorkout(localStartTime) {
    return saveWorkout((state, now) => {
      const startedAt = parseStartTime(localStartTime, now);
      return { ...createWorkout({ startedAt }), status: 'finished', endedAt: startedAt };
    });
  }

  function updateWorkoutNote(workoutId, note) {
    return editWorkout(workoutId, () => ({ note: note.trim().slice(0, MAX_NOTE_LENGTH) || null }));
  }

  /** Moves a workout to `localStartTime` and keeps its duration. An active workout is finished. */
  function updateWorkoutStart(workoutId, localStartTime) {
    return editWorkout(workoutId, (workoutLog, now) => {
      const startedAt = parseStartTime(localStartTime, now);
      const endedAt = startedAt + getEndTime(workoutLog) - workoutLog.workout.startedAt;
      return { startedAt, localStartTime, endedAt, status: 'finished' };
    });
  }

  function deleteWorkout(workoutId) {
    // The deletion must be newer than every set, also one from a device whose clock is ahead.
    return editWorkout(workoutId, ({ sets }) => ({
      deleted: true,
      updatedAt: Math.max(0, ...sets.map((set) => set.createdAt)),
    }));
  }

  function restoreWorkout(workoutId) {
    return saveWorkout(() => {
      const workout = database.getRecord('workouts', { id: workoutId });
      return workout && { ...workout, deleted: false };
    });
  }

  return {
    actions: {
      startWorkout,
      finishWorkout,
      resumeWorkout,
      addPastWorkout,
      updateWorkoutNote,
      updateWorkoutStart,
      deleteWorkout,
      restoreWorkout,
    },
  };
}
