import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useLibraryLinks } from './useLibraryLinks';

export function LibraryTiles() {
  return (
    <View style={styles.row}>
      {useLibraryLinks().map(({ icon, label, subtitle, onPress }) => (
        <Card
          key={label}
          aria-label={label}
          accessibilityHint={subtitle}
          onPress={onPress}
          style={styles.tile}
        >
          <Icon name={icon} color="accent" style={styles.icon} />
          <Text variant="label">{label}</Text>
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  tile: { flex: 1, paddingVertical: 14 },
  icon: { marginBottom: SPACING.sm },
});
