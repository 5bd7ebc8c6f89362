import { useNavigation } from '@react-navigation/native';

import { useOverlay } from '../../context/OverlayContext';
import { useActions, useAppState } from '../../context/StoreContext';
import { selectActiveWorkoutLog } from '../../store/workouts/workoutSelectors';
import { useAsyncAction } from '../ui/useAsyncAction';

/** Returns `startRoutine(routine)`, which asks first if another workout already has sets. */
export function useStartRoutine() {
  const navigation = useNavigation();
  const actions = useActions();
  const { showDialog } = useOverlay();
  const activeWorkoutLog = useAppState(selectActiveWorkoutLog);

  const [startWorkout] = useAsyncAction(async (routineId, { finishesActiveWorkout } = {}) => {
    if (finishesActiveWorkout) await actions.finishWorkout();
    await actions.startWorkout({ routineId });
    navigation.popTo('Tabs', { screen: 'Today' });
  });

  return function startRoutine(routine) {
    const isOtherWorkoutActive =
      activeWorkoutLog?.sets.length > 0 && activeWorkoutLog.workout.routineId !== routine.id;
    if (!isOtherWorkoutActive) {
      startWorkout(routine.id);
      return;
    }
    showDialog({
      icon: 'barbell-outline',
      title: 'You’re mid-workout',
      message: `Follow ${routine.name} from here, or finish this workout first. Your sets are kept.`,
      actions: [
        { label: 'Use in this workout', onPress: () => startWorkout(routine.id) },
        {
          label: 'Finish and start new',
          variant: 'secondary',
          onPress: () => startWorkout(routine.id, { finishesActiveWorkout: true }),
        },
      ],
    });
  };
}
