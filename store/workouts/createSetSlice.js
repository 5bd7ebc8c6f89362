import {
  assertValidEntry,
  createSets,
  createVoiceLog,
  createWorkout,
} from '../../domain/training/createRecords';
import { CodedError } from '../../utils/CodedError';
import { selectActiveWorkoutLog, selectWorkoutLog } from './workoutSelectors';

const EDITABLE_FIELDS = ['exerciseId', 'reps', 'weight', 'unit', 'isWarmup'];

export function createSetSlice({ store, database, actions }) {
  function findTargetWorkoutLog(workoutId) {
    actions.refreshTime();
    if (!workoutId) return selectActiveWorkoutLog(store.getState());

    const workoutLog = selectWorkoutLog(store.getState(), workoutId);
    if (!workoutLog) throw new CodedError('notFound', `Workout ${workoutId} does not exist.`);
    return workoutLog;
  }

  function getStoredSet(set) {
    const storedSet = database.getRecord('sets', set);
    if (!storedSet) throw new CodedError('notFound', `Set ${set.id} does not exist.`);
    return storedSet;
  }

  // A deleted workout is visible while it has a later set. Adding or deleting a set there
  // restores it, so that its sets no longer depend on that one.
  function listRestoredWorkouts(sets) {
    const workoutIds = [...new Set(sets.map((set) => set.workoutId))];
    return workoutIds
      .map((workoutId) => selectWorkoutLog(store.getState(), workoutId)?.workout)
      .filter((workout) => workout?.deleted)
      .map((workout) => ({ ...workout, deleted: false }));
  }

  function createConfirmedLogs(voiceLog, workoutId, createdAt) {
    if (!voiceLog) return [];
    return [createVoiceLog({ ...voiceLog, status: 'confirmed', workoutId, createdAt })];
  }

  /**
   * Saves `entries`, each `{ exerciseId, setCount, reps, weight, unit, isWarmup }`, in one write,
   * and resolves to the new sets. They join `workoutId`, or else the active workout, or else a new
   * one. `voiceLog`, `{ transcript, parsed }`, is stored with them as confirmed; `voiceLogId` links
   * them to a voice log that is already stored.
   */
  async function addSets({ entries, source, workoutId, voiceLog, voiceLogId = null }) {
    let sets;
    await database.saveRecords((now) => {
      const workoutLog = findTargetWorkoutLog(workoutId);
      const workout = workoutLog?.workout ?? createWorkout({ startedAt: now });
      const voiceLogs = createConfirmedLogs(voiceLog, workout.id, now);
      sets = createSets(entries, {
        workoutId: workout.id,
        firstOrder: (workoutLog?.sets.at(-1)?.order ?? -1) + 1,
        source,
        voiceLogId: voiceLogs[0]?.id ?? voiceLogId,
        createdAt: now,
      });
      return { workouts: workoutLog ? listRestoredWorkouts(sets) : [workout], sets, voiceLogs };
    });
    return sets;
  }

  /** "Same again": adds one copy of `set` to the active workout. */
  function repeatSet(set) {
    return addSets({ entries: [{ ...set, setCount: 1 }], source: 'manual' });
  }

  /** Changes a set's editable fields. A spoken correction passes its `voiceLog`. */
  function updateSet(set, changes, { voiceLog } = {}) {
    return database.saveRecords((now) => {
      const updatedSet = { ...getStoredSet(set) };
      for (const field of EDITABLE_FIELDS) {
        if (changes[field] !== undefined) updatedSet[field] = changes[field];
      }
      assertValidEntry(updatedSet);
      return { sets: [updatedSet], voiceLogs: createConfirmedLogs(voiceLog, set.workoutId, now) };
    });
  }

  function markSets(sets, deleted) {
    return database.saveRecords(() => ({
      workouts: listRestoredWorkouts(sets),
      sets: sets.map((set) => ({ ...getStoredSet(set), deleted })),
    }));
  }

  return {
    actions: {
      addSets,
      repeatSet,
      updateSet,
      deleteSets: (sets) => markSets(sets, true),
      restoreSets: (sets) => markSets(sets, false),
    },
  };
}
