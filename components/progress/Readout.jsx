import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { formatNumber } from '../../utils/formatNumber';
import { Text } from '../ui/Text';

/** A large figure with a caption on its baseline. */
export function Readout({ value, caption }) {
  const figure = formatNumber(value);

  return (
    <View accessible aria-label={`${figure} ${caption}`} style={styles.readout}>
      <Text variant="largeTitle" isTabular>
        {figure}
      </Text>
      <Text variant="caption" color="muted">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
});
