import { useOverlay } from '../../context/OverlayContext';
import { useActions, useAppState } from '../../context/StoreContext';
import { selectToday } from '../../store/workouts/workoutSelectors';
import { formatShortDay, formatTimeOfDay } from '../../utils/formatDate';
import { ListRow } from '../ui/ListRow';
import { StartTimeSheet } from './StartTimeSheet';

export function WorkoutStartRow({ workoutLog: { workout, day } }) {
  const { openSheet } = useOverlay();
  const { updateWorkoutStart } = useActions();
  const today = useAppState(selectToday);

  async function saveStartTime(localStartTime) {
    // An unchanged start keeps its seconds and the time zone in which it was logged.
    if (localStartTime === workout.localStartTime) return;
    await updateWorkoutStart(workout.id, localStartTime);
  }

  function editStartTime() {
    openSheet(StartTimeSheet, {
      title: 'Date and time',
      submitLabel: 'Save date',
      initialStartTime: workout.localStartTime,
      onSubmit: saveStartTime,
    });
  }

  return (
    <ListRow
      icon="calendar-outline"
      title="Date and time"
      subtitle={`${formatShortDay(day, today)} at ${formatTimeOfDay(workout.localStartTime)}`}
      onPress={editStartTime}
    />
  );
}
