import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, TONES } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';

/** A status label. `tone` is a key of TONES. */
export function Pill({ label, icon, tone = 'accent', iconColor, style }) {
  const { colors } = useTheme();
  const { color, fill } = TONES[tone];

  return (
    <View style={[styles.pill, { backgroundColor: colors[fill] }, style]}>
      {icon && <Icon name={icon} size={13} color={iconColor ?? color} />}
      <Text
        variant="footnote"
        weight="bold"
        color={color}
        // Tabular figures also widen hyphens, so they apply only to a label with a number.
        isTabular={/\d/.test(label)}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.full,
  },
  label: { flexShrink: 1 },
});
