import { StyleSheet } from 'react-native';

import { RADII, SIZES } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  secondary: { fill: 'control', color: 'text' },
  plain: { color: 'muted' },
};

/** `label` is the accessible name; it is not drawn. */
export function IconButton({ icon, label, variant = 'secondary', style, ...props }) {
  const { colors } = useTheme();
  const { fill, color } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[fill] }, style]}
      {...props}
    >
      <Icon name={icon} color={color} size={21} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
