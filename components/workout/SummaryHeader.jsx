import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { DURATIONS, RADII, SPACING } from '../../constants/tokens';
import { useAppState } from '../../context/StoreContext';
import { useStyles } from '../../context/ThemeContext';
import { selectVolumeChangePercent } from '../../store/today/todaySelectors';
import { selectWorkoutTitle } from '../../store/workouts/workoutPlanSelectors';
import { formatLongDay } from '../../utils/formatDate';
import { formatNumber } from '../../utils/formatNumber';
import { IconBadge } from '../ui/IconBadge';
import { Text } from '../ui/Text';

function describeVolumeChange(percent) {
  if (percent === 0) return 'Same volume as last time';
  return `${formatNumber(Math.abs(percent))}% ${percent > 0 ? 'more' : 'less'} volume than last time`;
}

export function SummaryHeader({ workoutLog }) {
  const styles = useStyles(createStyles);
  const title = useAppState(selectWorkoutTitle, workoutLog);
  const changePercent = useAppState(selectVolumeChangePercent, workoutLog);

  return (
    <View style={styles.header}>
      <Animated.View entering={ZoomIn.duration(DURATIONS.slow)} style={styles.halo}>
        <IconBadge icon={workoutLog.recordCount > 0 ? 'trophy' : 'checkmark-done'} size={80} />
      </Animated.View>
      <Text variant="overline" color="accent">
        Workout complete
      </Text>
      <Text role="heading" variant="largeTitle" align="center">
        {title}
      </Text>
      <Text variant="caption" color="muted" align="center">
        {formatLongDay(workoutLog.day)}
        {changePercent !== null && `\n${describeVolumeChange(changePercent)}`}
      </Text>
    </View>
  );
}

function createStyles({ colors }) {
  return {
    header: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
    halo: {
      marginVertical: SPACING.md,
      padding: SPACING.md,
      borderRadius: RADII.full,
      backgroundColor: colors.surface,
    },
  };
}
