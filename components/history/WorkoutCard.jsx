import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useAppState } from '../../context/StoreContext';
import { formatTotal } from '../../domain/training/formatTraining';
import { getWorkoutDuration } from '../../domain/training/workoutStatus';
import { selectUnit } from '../../store/settings/settingsSelectors';
import { selectWorkoutTitle } from '../../store/workouts/workoutPlanSelectors';
import { formatDay, formatDuration } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';
import { preventLineBreaks } from '../../utils/preventLineBreaks';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { useIsNarrowScreen } from '../ui/useIsNarrowScreen';
import { ExerciseSummaryRow } from '../workout/ExerciseSummaryRow';

const MAX_EXERCISE_ROW_COUNT = 5;

function listFacts(workoutLog, unit, isActive) {
  const durationMs = isActive ? null : getWorkoutDuration(workoutLog);
  return [
    formatDay(workoutLog.day, 'EEE, MMM d'),
    durationMs && formatDuration(durationMs),
    formatTotal(workoutLog.volumeLb, unit),
    formatCount(workoutLog.sets.length, 'set'),
  ].filter(Boolean);
}

/** Opens Workout Detail, or Today for the workout that `isActive`. */
export const WorkoutCard = memo(function WorkoutCard({ workoutLog, isActive = false }) {
  const navigation = useNavigation();
  const title = useAppState(selectWorkoutTitle, workoutLog);
  const unit = useAppState(selectUnit);
  const { workout, exerciseLogs, recordCount } = workoutLog;
  const facts = listFacts(workoutLog, unit, isActive);
  // A narrow screen omits the set count, so that the facts fit on one line.
  const visibleFacts = useIsNarrowScreen() ? facts.slice(0, -1) : facts;
  const records = recordCount > 0 ? [formatCount(recordCount, 'personal record')] : [];
  const remainingCount = exerciseLogs.length - MAX_EXERCISE_ROW_COUNT;

  function openWorkout() {
    if (isActive) navigation.navigate('Today');
    else navigation.navigate('WorkoutDetail', { workoutId: workout.id });
  }

  return (
    <Card
      aria-label={[title, ...facts, ...records].join(', ')}
      onPress={openWorkout}
      style={styles.card}
    >
      <View style={styles.heading}>
        <View style={styles.titleRow}>
          <Text variant="headline" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {recordCount > 0 && <Pill icon="trophy" label={formatCount(recordCount, 'PR')} />}
        </View>
        <Text variant="caption" color="muted">
          {visibleFacts.map(preventLineBreaks).join(' · ')}
        </Text>
      </View>
      <View style={styles.exercises}>
        {/* With index keys, a recycled card reuses its rows. */}
        {exerciseLogs.slice(0, MAX_EXERCISE_ROW_COUNT).map((exerciseLog, index) => (
          <ExerciseSummaryRow key={index} exerciseLog={exerciseLog} nameColor="muted" />
        ))}
        {remainingCount > 0 && (
          <Text variant="caption" color="muted">
            {`+ ${formatCount(remainingCount, 'more exercise')}`}
          </Text>
        )}
      </View>
      {workout.note && (
        <Text variant="caption" color="muted" numberOfLines={1}>
          {`Note: ${workout.note}`}
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginTop: SPACING.md },
  heading: { gap: SPACING.xxs },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm, minHeight: 24 },
  title: { flex: 1 },
  exercises: { gap: SPACING.xxs },
});
