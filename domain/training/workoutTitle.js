import { capitalize } from '../../utils/formatText';
import { getMuscleSplit } from './muscleSplit';

const MIN_SECOND_GROUP_SHARE = 0.2;

/** Returns the routine's name, or else the one or two main muscle groups. */
export function getWorkoutTitle({ workout, sets }, exercisesById, routinesById) {
  const routine = routinesById.get(workout.routineId);
  if (routine) return routine.name;

  const mainGroups = getMuscleSplit(sets, exercisesById)
    .slice(0, 2)
    .filter(({ share }, index) => index === 0 || share >= MIN_SECOND_GROUP_SHARE);
  return mainGroups.map(({ muscleGroup }) => capitalize(muscleGroup)).join(' & ') || 'Workout';
}
