import { View } from 'react-native';

import { RADII, SPACING } from '../../constants/tokens';
import { useStyles } from '../../context/ThemeContext';
import { Touchable } from './Touchable';

/** `variant` is `surface` (on a screen), `accent`, or `inset` (inside a sheet or another card). */
export function Card({ variant = 'surface', isPadded = true, style, ...props }) {
  const styles = useStyles(createStyles);
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles[variant], isPadded && styles.padded, style]} {...props} />;
}

function createStyles({ colors, shadows }) {
  const card = { borderRadius: RADII.card, boxShadow: shadows.card };
  return {
    surface: { ...card, backgroundColor: colors.surface },
    accent: { ...card, backgroundColor: colors.accentSurface },
    inset: { borderRadius: RADII.tile, backgroundColor: colors.inset },
    padded: { padding: SPACING.lg },
  };
}
