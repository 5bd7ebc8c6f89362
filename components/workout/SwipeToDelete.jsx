import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATIONS, SPACING } from '../../constants/tokens';
import { useStyles } from '../../context/ThemeContext';
import { Icon } from '../ui/Icon';

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 96;
const RETURN_TIMING = { duration: DURATIONS.fast };

/** `onDelete` resolves to whether it succeeded; if not, the row slides back. */
export function SwipeToDelete({ onDelete, children }) {
  const styles = useStyles(createStyles);
  const offset = useSharedValue(0);
  const rowPosition = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const actionOpacity = useAnimatedStyle(() => ({
    opacity: Math.min(1, -offset.get() / DELETE_DISTANCE),
  }));

  async function deleteRow() {
    if (!(await onDelete())) offset.set(withTiming(0, RETURN_TIMING));
  }

  const swipeGesture = Gesture.Pan()
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX <= -DELETE_DISTANCE) scheduleOnRN(deleteRow);
      else offset.set(withTiming(0, RETURN_TIMING));
    });

  return (
    <View style={styles.container}>
      <Animated.View style={[styles.action, actionOpacity]}>
        <Icon name="trash" color="danger" />
      </Animated.View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={rowPosition}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

function createStyles({ colors }) {
  return {
    container: { overflow: 'hidden' },
    action: {
      ...StyleSheet.absoluteFill,
      alignItems: 'flex-end',
      justifyContent: 'center',
      paddingRight: SPACING.xl,
      backgroundColor: colors.dangerTint,
    },
  };
}
