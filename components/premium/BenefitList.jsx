import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { IconBadge } from '../ui/IconBadge';
import { Text } from '../ui/Text';

const BENEFITS = [
  { feature: 'history', icon: 'infinite', label: 'Unlimited workout and voice history' },
  { feature: 'charts', icon: 'trending-up', label: 'Strength and volume charts' },
  { feature: 'sync', icon: 'cloud-outline', label: 'Sync across your devices' },
  { feature: 'routines', icon: 'list', label: 'Your own routines' },
  { feature: 'export', icon: 'share-outline', label: 'CSV and PDF export' },
  { feature: 'banner', icon: 'eye-off-outline', label: 'No ads' },
];

/** Lists what Premium adds, starting with `feature`. */
export function BenefitList({ feature }) {
  const benefits = [
    ...BENEFITS.filter((benefit) => benefit.feature === feature),
    ...BENEFITS.filter((benefit) => benefit.feature !== feature),
  ];

  return (
    <View style={styles.list}>
      {benefits.map(({ icon, label }) => (
        <View key={label} style={styles.benefit}>
          <IconBadge icon={icon} size={32} isSquare />
          <Text weight="medium" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, padding: SPACING.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
