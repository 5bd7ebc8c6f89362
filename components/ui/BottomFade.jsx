import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { SPACING } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';

const FADE_HEIGHT = SPACING.lg;

/** Fills its parent with the screen colour, and fades out the content that scrolls under it. */
export function BottomFade() {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <Svg width="100%" height={FADE_HEIGHT} style={styles.fade}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="1" stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  fade: { marginTop: -FADE_HEIGHT },
});
