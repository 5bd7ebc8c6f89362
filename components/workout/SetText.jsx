import { getDisplayWeight } from '../../domain/training/weight';
import { formatNumber } from '../../utils/formatNumber';
import { Text } from '../ui/Text';

/** "5 × 225 lb" in the display `unit`, with the numbers emphasised. */
export function SetText({ set, unit }) {
  return (
    <Text variant="headline" weight="bold">
      {set.reps}
      <Text variant="caption" color="muted">
        {' × '}
      </Text>
      {formatNumber(getDisplayWeight(set, unit))}
      <Text variant="caption" color="muted">{` ${unit}`}</Text>
    </Text>
  );
}
