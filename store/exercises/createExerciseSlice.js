import { v4 as createUuid } from 'uuid';

import { MAX_ALIAS_COUNT } from '../../constants/limits';
import {
  appendAlias,
  cleanName,
  findDraftErrors,
  findExerciseByName,
} from '../../domain/exercise/exerciseDraft';
import { CodedError } from '../../utils/CodedError';
import { selectExercises, selectExercisesById } from './exerciseSelectors';

function getExercise(state, exerciseId) {
  const exercise = selectExercisesById(state).get(exerciseId);
  if (!exercise) throw new CodedError('notFound', `Exercise ${exerciseId} does not exist.`);
  return exercise;
}

/** A new exercise with the name of a deleted one takes its place, and so gets its history back. */
function findBaseExercise(state, draft) {
  if (draft.id) return getExercise(state, draft.id);
  const deletedExercises = state.storedExercises.filter((exercise) => exercise.deleted);
  return findExerciseByName(deletedExercises, draft.name) ?? { id: createUuid(), isCustom: true };
}

export function createExerciseSlice({ store, database }) {
  function updateExercise(exerciseId, getChanges) {
    return database.saveRecords(() => {
      const exercise = getExercise(store.getState(), exerciseId);
      return { exercises: [{ ...exercise, ...getChanges(exercise) }] };
    });
  }

  /** Creates or edits an exercise from a form's draft, and resolves to it. */
  async function saveExercise(draft) {
    let exercise;
    await database.saveRecords(() => {
      const state = store.getState();
      const invalidFields = Object.keys(findDraftErrors(draft, selectExercises(state)));
      if (invalidFields.length > 0) {
        throw new CodedError('invalidExercise', `Invalid fields: ${invalidFields.join(', ')}.`);
      }
      const { muscleGroup, equipment, aliases } = draft;
      const fields = { name: cleanName(draft.name), muscleGroup, equipment, aliases };
      exercise = { ...findBaseExercise(state, draft), ...fields, deleted: false };
      return { exercises: [exercise] };
    });
    return exercise;
  }

  /** Remembers `spokenName` for the exercise. Past the alias limit, it replaces the oldest alias. */
  function addExerciseAlias(exerciseId, spokenName) {
    return updateExercise(exerciseId, ({ aliases }) => ({
      aliases: appendAlias(aliases, spokenName.toLowerCase()).slice(-MAX_ALIAS_COUNT),
    }));
  }

  return {
    actions: {
      saveExercise,
      addExerciseAlias,
      deleteExercise: (exerciseId) => updateExercise(exerciseId, () => ({ deleted: true })),
      restoreExercise: (exerciseId) => updateExercise(exerciseId, () => ({ deleted: false })),
    },
  };
}
