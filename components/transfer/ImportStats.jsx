import { useAppState } from '../../context/StoreContext';
import { getDisplayTotal } from '../../domain/training/formatTraining';
import { selectUnit } from '../../store/settings/settingsSelectors';
import { formatCompactNumber } from '../../utils/formatNumber';
import { StatRow, createCountStat } from '../ui/StatRow';

export function ImportStats({ preview: { workoutCount, setCount, volumeLb } }) {
  const unit = useAppState(selectUnit);
  const volume = formatCompactNumber(getDisplayTotal(volumeLb, unit));

  return (
    <StatRow
      stats={[
        createCountStat(workoutCount, 'Workout'),
        createCountStat(setCount, 'Set'),
        { label: 'Volume', value: `${volume} ${unit}` },
      ]}
    />
  );
}
