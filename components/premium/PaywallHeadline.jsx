import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useAppState } from '../../context/StoreContext';
import { selectLockedWorkoutCount } from '../../store/history/historySelectors';
import { formatNumber } from '../../utils/formatNumber';
import { Text } from '../ui/Text';

const HEADLINES = {
  history: 'Keep every workout you log',
  charts: 'See how strong you’re getting',
  sync: 'Your log on every device',
  routines: 'Walk in with a plan, every time',
  export: 'Take your training data anywhere',
};
const DEFAULT_HEADLINE = 'Get more from every workout';
// Breaks each headline into two even lines on a wide phone too.
const MAX_HEADLINE_WIDTH = 358;

function getHeadline(feature, lockedWorkoutCount) {
  if (feature !== 'history' || lockedWorkoutCount === 0) {
    return HEADLINES[feature] ?? DEFAULT_HEADLINE;
  }
  if (lockedWorkoutCount === 1) return 'Get your older workout back';
  return `Get your ${formatNumber(lockedWorkoutCount)} older workouts back`;
}

/** Speaks to the `feature` that was tapped. */
export function PaywallHeadline({ feature }) {
  const lockedWorkoutCount = useAppState(selectLockedWorkoutCount);

  return (
    <View style={styles.titles}>
      <Text variant="overline" color="accent">
        Repcall Premium
      </Text>
      <Text role="heading" variant="largeTitle">
        {getHeadline(feature, lockedWorkoutCount)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { maxWidth: MAX_HEADLINE_WIDTH, gap: SPACING.xs, paddingHorizontal: SPACING.xs },
});
