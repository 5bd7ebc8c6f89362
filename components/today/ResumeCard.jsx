import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useActions, useAppState } from '../../context/StoreContext';
import { formatTotal } from '../../domain/training/formatTraining';
import { selectUnit } from '../../store/settings/settingsSelectors';
import { selectWorkoutTitle } from '../../store/workouts/workoutPlanSelectors';
import { formatCount } from '../../utils/formatNumber';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { showToast } from '../ui/toast';
import { useAsyncAction } from '../ui/useAsyncAction';
import { keepOnOneLine } from '../ui/keepOnOneLine';

/** Offers to continue `workoutLog`, the workout that was finished most recently. */
export function ResumeCard({ workoutLog }) {
  const { resumeWorkout } = useActions();
  const title = useAppState(selectWorkoutTitle, workoutLog);
  const unit = useAppState(selectUnit);
  const [resumeLatestWorkout] = useAsyncAction(async () => {
    if (!(await resumeWorkout())) showToast('That workout is too old to resume');
  });

  return (
    <Card style={styles.card}>
      <View style={styles.titles}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="muted">
          {`Finished · ${formatCount(workoutLog.sets.length, 'set')} · ${keepOnOneLine(formatTotal(workoutLog.volumeLb, unit))}`}
        </Text>
      </View>
      <Button label="Resume" variant="secondary" isCompact onPress={resumeLatestWorkout} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  titles: { flex: 1 },
});
