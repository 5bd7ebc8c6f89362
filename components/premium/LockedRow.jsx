import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconBadge } from '../ui/IconBadge';
import { Text } from '../ui/Text';
import { usePremiumGate } from './usePremiumGate';

/** Stands in for content that needs Premium, and opens the paywall for `feature`. */
export function LockedRow({ feature, title, subtitle, style }) {
  const requirePremium = usePremiumGate();

  return (
    <Card
      accessibilityHint="Opens Premium plans"
      onPress={() => requirePremium(feature)}
      style={[styles.row, style]}
    >
      <IconBadge icon="lock-closed" />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
