import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useOverlay } from '../../context/OverlayContext';
import { useAppState } from '../../context/StoreContext';
import { formatSet } from '../../domain/training/formatTraining';
import { selectExercise } from '../../store/exercises/exerciseSelectors';
import { selectUnit } from '../../store/settings/settingsSelectors';
import { selectPreviousExerciseLog } from '../../store/workouts/exerciseLogSelectors';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ManualSetSheet } from '../workout/ManualSetSheet';
import { Icon } from '../ui/Icon';

/** An exercise of the routine that has no set yet. */
export const TargetCard = memo(function TargetCard({ exerciseId, status, targetText }) {
  const { openSheet } = useOverlay();
  const { name } = useAppState(selectExercise, exerciseId);
  const previousLog = useAppState(selectPreviousExerciseLog, exerciseId);
  const unit = useAppState(selectUnit);

  return (
    <Card
      accessibilityHint="Adds a set"
      onPress={() => openSheet(ManualSetSheet, { exerciseId })}
      style={styles.card}
    >
      <View style={styles.titles}>
        <Text variant="headline">{name}</Text>
        <Text variant="caption" color="muted">
          {previousLog ? `${targetText} · last ${formatSet(previousLog.topSet, unit)}` : targetText}
        </Text>
      </View>
      <View style={styles.status}>
        <Text variant="caption" color="muted">
          {status}
        </Text>
        <Icon name="add-circle-outline" size={21} color="muted" />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md, paddingVertical: 14 },
  titles: { flex: 1, gap: SPACING.xs },
  status: { alignItems: 'flex-end', gap: SPACING.xs, paddingTop: SPACING.xxs },
});
