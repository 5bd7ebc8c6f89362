import { createSelector } from 'reselect';

import { EXERCISE_CATALOG } from '../../constants/exerciseCatalog';
import { indexById } from '../../utils/collections';
import { selectLastSets } from '../workouts/exerciseLogSelectors';

// Stands in for a custom exercise whose sets were synced before it.
const UNKNOWN_EXERCISE = {
  name: 'Unknown exercise',
  muscleGroup: null,
  equipment: null,
  aliases: [],
  isCustom: true,
  deleted: true,
};

/** A Map of every exercise, deleted ones included. A stored edit replaces its built-in exercise. */
export const selectExercisesById = createSelector(
  [(state) => state.storedExercises],
  (storedExercises) => indexById([...EXERCISE_CATALOG, ...storedExercises]),
);

export function selectExercise(state, exerciseId) {
  return selectExercisesById(state).get(exerciseId) ?? UNKNOWN_EXERCISE;
}

/** The exercises that pickers and the parser offer: the catalog in its order, then custom ones. */
export const selectExercises = createSelector([selectExercisesById], (exercisesById) =>
  [...exercisesById.values()].filter((exercise) => !exercise.deleted),
);

/** The exercises that have sets, most recently used first. */
export const selectRecentExercises = createSelector(
  [selectLastSets, selectExercisesById],
  (lastSets, exercisesById) =>
    lastSets
      .map((set) => exercisesById.get(set.exerciseId))
      .filter((exercise) => exercise && !exercise.deleted),
);
