import { View } from 'react-native';

import { RADII, SPACING } from '../../constants/tokens';
import { useStyles } from '../../context/ThemeContext';

export function StepDots({ stepCount, stepIndex }) {
  const styles = useStyles(createStyles);

  return (
    <View accessible aria-label={`Step ${stepIndex + 1} of ${stepCount}`} style={styles.row}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === stepIndex && styles.current]} />
      ))}
    </View>
  );
}

function createStyles({ colors }) {
  return {
    row: { flexDirection: 'row', gap: 6 },
    dot: {
      width: SPACING.sm,
      height: SPACING.sm,
      borderRadius: RADII.full,
      backgroundColor: colors.muted,
      opacity: 0.4,
    },
    current: { width: 22, backgroundColor: colors.accent, opacity: 1 },
  };
}
