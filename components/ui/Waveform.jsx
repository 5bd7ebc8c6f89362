import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS, RADII } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';

const BAR_WIDTH = 4;

// The height of each bar as a share of the tallest: a bell curve with a speech-like ripple.
function getBarAmplitude(index, barCount) {
  const envelope = Math.sin((Math.PI * index) / (barCount - 1));
  const ripple = 0.45 + 0.55 * Math.abs(Math.sin(index * 1.7));
  return envelope * ripple;
}

const Bar = memo(function Bar({ maxHeight, level, color }) {
  const animatedHeight = useAnimatedStyle(() => ({
    height: Math.max(BAR_WIDTH, maxHeight * level.get()),
  }));
  return <Animated.View style={[styles.bar, { backgroundColor: color }, animatedHeight]} />;
});

/** A decorative sound wave whose bars follow `level`, from 0 to 1. */
export function Waveform({ level = 1, height = 64, barCount = 31, color = 'accent' }) {
  const { colors } = useTheme();
  const animatedLevel = useDerivedValue(() => withTiming(level, { duration: DURATIONS.fast }));

  return (
    <View aria-hidden style={[styles.row, { height }]}>
      {Array.from({ length: barCount }, (_, index) => (
        <Bar
          key={index}
          maxHeight={height * getBarAmplitude(index, barCount)}
          level={animatedLevel}
          color={colors[color]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: BAR_WIDTH },
  bar: { width: BAR_WIDTH, borderRadius: RADII.full },
});
