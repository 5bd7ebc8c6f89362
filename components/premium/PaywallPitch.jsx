import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useAppState } from '../../context/StoreContext';
import { selectHiddenWorkoutCount } from '../../store/premium/premiumSelectors';
import { formatNumber } from '../../utils/formatNumber';
import { IconBadge } from '../ui/IconBadge';
import { Text } from '../ui/Text';

const HEADLINES = {
  history: 'Keep every workout you log',
  charts: 'See how strong you’re getting',
  sync: 'Your log on every device',
  routines: 'Walk in with a plan, every time',
  export: 'Take your training data anywhere',
};
const DEFAULT_HEADLINE = 'Get more from every workout';

const BENEFITS = [
  { feature: 'history', icon: 'infinite', label: 'Unlimited workout and voice history' },
  { feature: 'charts', icon: 'trending-up', label: 'Strength and volume charts' },
  { feature: 'sync', icon: 'cloud-outline', label: 'Sync across your devices' },
  { feature: 'routines', icon: 'list', label: 'Your own routines' },
  { feature: 'export', icon: 'share-outline', label: 'CSV and PDF export' },
  { feature: 'banner', icon: 'eye-off-outline', label: 'No ads' },
];

function getHeadline(feature, hiddenWorkoutCount) {
  if (feature !== 'history' || hiddenWorkoutCount === 0) {
    return HEADLINES[feature] ?? DEFAULT_HEADLINE;
  }
  if (hiddenWorkoutCount === 1) return 'Get your older workout back';
  return `Get your ${formatNumber(hiddenWorkoutCount)} older workouts back`;
}

/** The headline for the `feature` that was tapped, and the benefits with that feature first. */
export function PaywallPitch({ feature }) {
  const hiddenWorkoutCount = useAppState(selectHiddenWorkoutCount);
  const benefits = [
    ...BENEFITS.filter((benefit) => benefit.feature === feature),
    ...BENEFITS.filter((benefit) => benefit.feature !== feature),
  ];

  return (
    <View style={styles.pitch}>
      <View style={styles.titles}>
        <Text variant="overline" color="accent">
          Repcall Premium
        </Text>
        <Text role="heading" variant="largeTitle">
          {getHeadline(feature, hiddenWorkoutCount)}
        </Text>
      </View>
      <View style={styles.benefits}>
        {benefits.map(({ icon, label }) => (
          <View key={label} style={styles.benefit}>
            <IconBadge icon={icon} size={32} isSquare />
            <Text weight="medium" style={styles.label}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { gap: SPACING.lg, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  titles: { gap: SPACING.xs },
  benefits: { gap: SPACING.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
