import { createSelector } from 'reselect';

import { searchExercises } from '../../domain/exercise/searchExercises';
import { selectExercises, selectRecentExercises } from './exerciseSelectors';

const RECENT_EXERCISE_COUNT = 6;

function createSection(label, exercises) {
  if (exercises.length === 0) return [];
  return [{ key: label, label }, ...exercises.map((exercise) => ({ key: exercise.id, exercise }))];
}

/**
 * Call as `(state, query, muscleGroup)`. Returns rows, each `{ key, label }` or `{ key, exercise }`:
 * the matches for `query`, or else the recent exercises and then all others by name.
 */
export const selectExerciseRows = createSelector(
  [
    selectExercises,
    selectRecentExercises,
    (state, query) => query.trim(),
    (state, query, muscleGroup) => muscleGroup,
  ],
  (allExercises, recentExercises, query, muscleGroup) => {
    const exercises = [...new Set([...recentExercises, ...allExercises])].filter(
      (exercise) => !muscleGroup || exercise.muscleGroup === muscleGroup,
    );
    if (query) return createSection('Results', searchExercises(exercises, query));

    const recent = exercises
      .slice(0, RECENT_EXERCISE_COUNT)
      .filter((exercise) => recentExercises.includes(exercise));
    const others = exercises
      .slice(recent.length)
      .sort((first, second) => (first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1));
    return [...createSection('Recent', recent), ...createSection('A to Z', others)];
  },
);
