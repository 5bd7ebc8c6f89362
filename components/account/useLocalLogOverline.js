import { useAppState } from '../../context/StoreContext';
import { selectLoggedWorkouts } from '../../store/workouts/workoutSelectors';
import { formatCount } from '../../utils/formatNumber';

/** The overline of the account screens, such as "17 workouts on this phone". */
export function useLocalLogOverline() {
  const workoutCount = useAppState(selectLoggedWorkouts).length;
  if (workoutCount === 0) return 'Your log on every device';
  return `${formatCount(workoutCount, 'workout')} on this phone`;
}
