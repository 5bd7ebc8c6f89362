import { UnavailableWorkout } from '../../components/history/UnavailableWorkout';
import { WorkoutDetail } from '../../components/history/WorkoutDetail';
import { useAppState } from '../../context/StoreContext';
import { selectWorkoutAccess } from '../../store/history/historySelectors';
import { selectWorkoutLog } from '../../store/workouts/workoutSelectors';

export function WorkoutDetailScreen({ route }) {
  const { workoutId } = route.params;
  const access = useAppState(selectWorkoutAccess, workoutId);
  const workoutLog = useAppState(selectWorkoutLog, workoutId);

  if (access !== 'visible') return <UnavailableWorkout access={access} />;
  return <WorkoutDetail workoutLog={workoutLog} />;
}
