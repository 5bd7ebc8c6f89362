import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { Text } from './Text';

/** An uppercase heading with `detail` (a string or an element) at its right. */
export function SectionLabel({ label, detail, color, isInCard = false, style }) {
  return (
    <View style={[styles.row, !isInCard && styles.onScreen, style]}>
      <Text role="heading" variant="overline" color={color}>
        {label}
      </Text>
      {typeof detail === 'string' ? (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      ) : (
        detail
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  onScreen: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.md },
});
