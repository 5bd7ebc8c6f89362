import { Text as NativeText, StyleSheet } from 'react-native';

import { FONTS, TYPOGRAPHY } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';

// Headings start large, so they follow the system text size less far than body text does.
const MAX_FONT_SCALES = { display: 1, largeTitle: 1.2, title: 1.3, heading: 1.4 };
const DEFAULT_MAX_FONT_SCALE = 2;

/** `variant` is a key of TYPOGRAPHY, `color` of `theme.colors`, and `weight` of FONTS. */
export function Text({ variant = 'body', color, weight, align, isTabular, style, ...props }) {
  const { colors } = useTheme();
  const defaultColor = variant === 'overline' ? 'muted' : 'text';

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        styles[variant],
        { color: colors[color ?? defaultColor] },
        weight && { fontFamily: FONTS[weight] },
        align && { textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...TYPOGRAPHY, tabular: { fontVariant: ['tabular-nums'] } });
