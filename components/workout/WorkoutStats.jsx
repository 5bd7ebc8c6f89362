import { useAppState } from '../../context/StoreContext';
import { formatTotal } from '../../domain/training/formatTraining';
import { getWorkoutDuration } from '../../domain/training/workoutStatus';
import { selectUnit } from '../../store/settings/settingsSelectors';
import { formatDuration } from '../../utils/formatDate';
import { StatRow, createCountStat } from '../ui/StatRow';

/** A workout that was added by hand or imported has no duration, and shows its exercise count. */
export function WorkoutStats({ workoutLog }) {
  const unit = useAppState(selectUnit);
  const durationMs = getWorkoutDuration(workoutLog);

  return (
    <StatRow
      stats={[
        durationMs === null
          ? createCountStat(workoutLog.exerciseLogs.length, 'Exercise')
          : { label: 'Time', value: formatDuration(durationMs) },
        { label: 'Volume', value: formatTotal(workoutLog.volumeLb, unit) },
        createCountStat(workoutLog.sets.length, 'Set'),
      ]}
    />
  );
}
