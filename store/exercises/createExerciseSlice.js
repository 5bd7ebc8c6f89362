import { MAX_ALIAS_COUNT, MAX_NAME_LENGTH } from '../../constants/limits';
import { selectExercise } from './exerciseSelectors';

export function createExerciseSlice({ store, database }) {
  /** Remembers `spokenName` for the exercise. Past the alias limit, the oldest alias gives way. */
  function addExerciseAlias(exerciseId, spokenName) {
    const alias = spokenName.trim().toLowerCase().slice(0, MAX_NAME_LENGTH);
    return database.saveRecords(() => {
      const exercise = selectExercise(store.getState(), exerciseId);
      const aliases = [...new Set([...exercise.aliases, alias])].slice(-MAX_ALIAS_COUNT);
      return { exercises: [{ ...exercise, aliases }] };
    });
  }

  return { actions: { addExerciseAlias } };
}
