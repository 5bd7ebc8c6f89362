import { useAppState } from '../../context/StoreContext';
import { getDisplayTotal } from '../../domain/training/formatTraining';
import { selectUnit } from '../../store/settings/settingsSelectors';
import { formatCompactNumber, formatNumber } from '../../utils/formatNumber';
import { StatRow } from '../ui/StatRow';

export function ImportStats({ preview: { workoutCount, setCount, volumeLb } }) {
  const unit = useAppState(selectUnit);
  const volume = formatCompactNumber(getDisplayTotal(volumeLb, unit));

  return (
    <StatRow
      stats={[
        { label: workoutCount === 1 ? 'Workout' : 'Workouts', value: formatNumber(workoutCount) },
        { label: setCount === 1 ? 'Set' : 'Sets', value: formatNumber(setCount) },
        { label: 'Volume', value: `${volume} ${unit}` },
      ]}
    />
  );
}
