import { useAppState } from '../../context/StoreContext';
import { selectWorkoutLog } from '../../store/workouts/workoutSelectors';
import { formatCount } from '../../utils/formatNumber';
import { ExerciseCard } from './ExerciseCard';

/** One editable card per exercise of any workout, as siblings for the parent to space. */
export function WorkoutExerciseList({ workoutId }) {
  const workoutLog = useAppState(selectWorkoutLog, workoutId);

  return workoutLog?.exerciseLogs.map(({ exerciseId, sets, previous, record }) => (
    <ExerciseCard
      key={exerciseId}
      sets={sets}
      previousSets={previous?.sets}
      recordSet={record?.set}
      status={formatCount(sets.length, 'set')}
      workoutId={workoutId}
    />
  ));
}
