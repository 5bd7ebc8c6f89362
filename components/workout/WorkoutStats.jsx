import { useAppState } from '../../context/StoreContext';
import { formatTotal } from '../../domain/training/formatTraining';
import { getWorkoutDuration } from '../../domain/training/workoutStatus';
import { selectUnit } from '../../store/settings/settingsSelectors';
import { formatDuration } from '../../utils/formatDate';
import { formatNumber } from '../../utils/formatNumber';
import { StatRow } from '../ui/StatRow';

export function WorkoutStats({ workoutLog }) {
  const unit = useAppState(selectUnit);
  const durationMs = getWorkoutDuration(workoutLog);
  const setCount = workoutLog.sets.length;

  return (
    <StatRow
      stats={[
        { label: 'Time', value: durationMs === null ? '–' : formatDuration(durationMs) },
        { label: 'Volume', value: formatTotal(workoutLog.volumeLb, unit) },
        { label: setCount === 1 ? 'Set' : 'Sets', value: formatNumber(setCount) },
      ]}
    />
  );
}
