import { createSelector } from 'reselect';

import {
  createDraftFromWorkout,
  createUniqueName,
  EMPTY_DRAFT,
} from '../../domain/routines/routineDraft';
import { summarizeRoutines } from '../../domain/routines/routineSummary';
import { selectRoutinesById, selectWorkoutTitle } from '../workouts/workoutPlanSelectors';
import { selectLoggedWorkouts, selectWorkoutLog } from '../workouts/workoutSelectors';

/** The routines that are not deleted, by name. */
export const selectRoutines = createSelector([selectRoutinesById], (routinesById) =>
  [...routinesById.values()]
    .filter((routine) => !routine.deleted)
    .sort((first, second) => first.name.localeCompare(second.name)),
);

export const selectRoutineSummaries = createSelector(
  [selectRoutines, selectLoggedWorkouts],
  summarizeRoutines,
);

/** What the editor starts from: a routine, a workout, or nothing. Each call returns a new object. */
export function selectInitialDraft(state, { routineId, workoutId }) {
  const routine = selectRoutinesById(state).get(routineId);
  if (routine) return { name: routine.name, items: routine.items };

  const workoutLog = selectWorkoutLog(state, workoutId);
  if (!workoutLog) return EMPTY_DRAFT;
  const name = createUniqueName(selectWorkoutTitle(state, workoutLog), selectRoutines(state));
  return createDraftFromWorkout(workoutLog, name);
}
