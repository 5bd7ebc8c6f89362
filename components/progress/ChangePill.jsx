import { View } from 'react-native';

import { formatCompactNumber } from '../../utils/formatNumber';
import { Pill } from '../ui/Pill';

/** A rise is green; a fall is neutral, since a lighter week is often planned. Null or 0 shows nothing. */
export function ChangePill({ change, suffix }) {
  if (!change) return null;

  const amount = `${formatCompactNumber(Math.abs(change))}${suffix}`;
  const isRise = change > 0;
  return (
    <View accessible aria-label={`${isRise ? 'Up' : 'Down'} ${amount}`}>
      <Pill
        label={amount}
        icon={isRise ? 'arrow-up' : 'arrow-down'}
        tone={isRise ? 'success' : 'neutral'}
      />
    </View>
  );
}
