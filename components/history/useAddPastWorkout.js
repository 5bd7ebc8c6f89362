import { useNavigation } from '@react-navigation/native';

import { useOverlay } from '../../context/OverlayContext';
import { useActions, useAppState } from '../../context/StoreContext';
import { getDefaultStartTime } from '../../domain/history/startTimeDraft';
import { selectToday } from '../../store/workouts/workoutSelectors';
import { StartTimeSheet } from './StartTimeSheet';

/** Returns a function that asks when the workout began, then opens it so that sets can be added. */
export function useAddPastWorkout() {
  const navigation = useNavigation();
  const { openSheet } = useOverlay();
  const { addPastWorkout } = useActions();
  const today = useAppState(selectToday);

  async function addAndOpenWorkout(localStartTime) {
    const workoutId = await addPastWorkout(localStartTime);
    navigation.navigate('WorkoutDetail', { workoutId });
  }

  return () =>
    openSheet(StartTimeSheet, {
      title: 'Add a past workout',
      submitLabel: 'Add workout',
      initialStartTime: getDefaultStartTime(today),
      onSubmit: addAndOpenWorkout,
    });
}
