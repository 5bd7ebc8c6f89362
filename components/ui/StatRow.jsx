import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { Card } from './Card';
import { Text } from './Text';
import { formatNumber } from '../../utils/formatNumber';

export function createCountStat(count, singular) {
  return { label: count === 1 ? singular : `${singular}s`, value: formatNumber(count) };
}

/** A card of figures side by side. `stats` is `[{ label, value }]`. */
export function StatRow({ stats, variant }) {
  return (
    <Card variant={variant} style={styles.row}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.stat}>
          <Text variant="heading">{value}</Text>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  stat: { flexGrow: 1, alignItems: 'center' },
});
