import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/tokens';
import { useAppState } from '../../context/StoreContext';
import { formatTotal } from '../../domain/training/formatTraining';
import { selectUnit } from '../../store/settings/settingsSelectors';
import { selectWorkoutTitle } from '../../store/workouts/workoutPlanSelectors';
import { formatCount } from '../../utils/formatNumber';
import { Pill } from '../ui/Pill';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';
import { ElapsedTime } from '../workout/ElapsedTime';
import { RestPill } from '../workout/RestPill';
import { WorkoutActions } from './WorkoutActions';
import { keepOnOneLine } from '../ui/keepOnOneLine';

export function ActiveHeader({ workoutLog }) {
  const { workout, sets, volumeLb, recordCount } = workoutLog;
  const title = useAppState(selectWorkoutTitle, workoutLog);
  const unit = useAppState(selectUnit);

  const overline = (
    <View style={styles.overline}>
      <Text variant="overline" numberOfLines={1} style={styles.shrinking}>
        {title}
      </Text>
      <Text variant="overline">·</Text>
      <ElapsedTime startedAt={workout.startedAt} variant="overline" />
    </View>
  );

  return (
    <>
      <ScreenHeader
        overline={overline}
        title="Today"
        actions={<WorkoutActions workoutId={workout.id} setCount={sets.length} />}
      />
      <View style={styles.statusRow}>
        <View style={styles.totals}>
          <Text variant="caption" color="muted" style={styles.shrinking}>
            {`${formatTotal(volumeLb, unit)} · ${keepOnOneLine(formatCount(sets.length, 'set'))}`}
          </Text>
          {recordCount > 0 && <Pill icon="trophy" label={formatCount(recordCount, 'PR')} />}
        </View>
        <RestPill />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overline: { flexDirection: 'row', gap: SPACING.xs },
  shrinking: { flexShrink: 1 },
  statusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
    marginVertical: -SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  totals: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
