import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATIONS, RADII } from '../../constants/tokens';
import { useServices } from '../../context/ServicesContext';
import { useStyles } from '../../context/ThemeContext';
import { ListRow } from './ListRow';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const OFF_THUMB_SCALE = 0.75;
const TRACK_PADDING = 3;
const TIMING = { duration: DURATIONS.fast };

/** A ListRow that toggles wherever it is tapped. */
export function SwitchRow({ value, onChange, title, ...props }) {
  const styles = useStyles(createStyles);
  const { haptics } = useServices();
  const thumbTransform = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, TIMING) },
      { scale: withTiming(value ? 1 : OFF_THUMB_SCALE, TIMING) },
    ],
  }));

  function toggleValue() {
    haptics.playSelection();
    onChange(!value);
  }

  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={props.subtitle}
      title={title}
      onPress={toggleValue}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View style={[styles.thumb, value && styles.thumbOn, thumbTransform]} />
        </View>
      }
      {...props}
    />
  );
}

function createStyles({ colors }) {
  return {
    track: {
      width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
      padding: TRACK_PADDING,
      borderRadius: RADII.full,
      backgroundColor: colors.divider,
    },
    trackOn: { backgroundColor: colors.accent },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: RADII.full,
      backgroundColor: colors.muted,
    },
    thumbOn: { backgroundColor: colors.onAccent },
  };
}
