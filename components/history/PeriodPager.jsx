import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { IconButton } from '../ui/IconButton';

/**
 * Arrows on both sides of `children`. `periodName` completes their accessible names, and `onStep`
 * receives -1 for the earlier period and 1 for the later one.
 */
export function PeriodPager({ periodName, hasEarlier, hasLater, onStep, style, children }) {
  return (
    <View style={[styles.row, style]}>
      <IconButton
        icon="chevron-back"
        label={`Earlier ${periodName}`}
        variant="plain"
        disabled={!hasEarlier}
        onPress={() => onStep(-1)}
      />
      <View style={styles.content}>{children}</View>
      <IconButton
        icon="chevron-forward"
        label={`Later ${periodName}`}
        variant="plain"
        disabled={!hasLater}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  content: { flex: 1, alignItems: 'center' },
});
