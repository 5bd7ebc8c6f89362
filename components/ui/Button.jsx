import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'accent', color: 'onAccent', weight: 'bold' },
  secondary: { fill: 'control', color: 'text' },
  danger: { fill: 'dangerTint', color: 'danger' },
  text: { color: 'accent' },
  dangerText: { color: 'danger' },
};

/** `children` render behind the label, for example as a countdown fill. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  onPress,
  style,
  children,
  ...props
}) {
  const { colors } = useTheme();
  const { fill, color, weight } = VARIANTS[variant];
  const isSmall = isCompact || !fill;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, isSmall && styles.small, { backgroundColor: colors[fill] }, style]}
      {...props}
    >
      {children}
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} color={color} size={isSmall ? 18 : 20} />}
      <Text
        variant={isSmall ? 'label' : 'headline'}
        color={color}
        weight={weight}
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  small: { minHeight: SIZES.touchTarget, borderRadius: RADII.full },
  label: { flexShrink: 1 },
});
