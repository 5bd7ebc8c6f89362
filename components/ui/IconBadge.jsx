import { StyleSheet, View } from 'react-native';

import { RADII, TONES } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from './Icon';

/** An icon on a tinted circle, or on a rounded square with `isSquare`. */
export function IconBadge({ icon, tone = 'accent', size = 44, isSquare = false }) {
  const { colors } = useTheme();
  const { color, fill } = TONES[tone];
  const borderRadius = isSquare ? RADII.small : RADII.full;

  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, borderRadius, backgroundColor: colors[fill] },
      ]}
    >
      <Icon name={icon} color={color} size={Math.max(18, Math.round(size * 0.45))} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
