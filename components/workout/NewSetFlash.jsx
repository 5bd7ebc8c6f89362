import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS } from '../../constants/tokens';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';

const MAX_SET_AGE_MS = 2000;
const PEAK_OPACITY = 0.3;

/** Tints its parent briefly if the set was created just now. */
export function NewSetFlash({ createdAt }) {
  const { clock } = useServices();
  const { colors } = useTheme();
  const opacity = useSharedValue(0);
  const animatedOpacity = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (clock.now() - createdAt > MAX_SET_AGE_MS) return;
    opacity.set(
      withSequence(
        withTiming(PEAK_OPACITY, { duration: DURATIONS.normal }),
        withTiming(0, { duration: DURATIONS.slow }),
      ),
    );
  }, [clock, createdAt, opacity]);

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.accent }, animatedOpacity]}
    />
  );
}
