import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useAppState } from '../../context/StoreContext';
import { selectIsPremium } from '../../store/premium/premiumSelectors';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { usePremiumGate } from './usePremiumGate';

/** The free tier's only advertisement. Renders nothing for a subscriber. */
export function PremiumBanner() {
  const isPremium = useAppState(selectIsPremium);
  const requirePremium = usePremiumGate();
  if (isPremium) return null;

  return (
    <Card
      variant="accent"
      accessibilityHint="Opens Premium plans"
      onPress={() => requirePremium('history')}
      style={styles.banner}
    >
      <Icon name="sparkles" color="accent" />
      <View style={styles.texts}>
        <Text variant="label">Keep every workout</Text>
        <Text variant="caption" color="muted">
          Full history, charts and sync with Premium
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.md,
  },
  texts: { flex: 1 },
});
