import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useAppState } from '../../context/StoreContext';
import { formatRoutineSize } from '../../domain/routines/routineSummary';
import { selectExercise } from '../../store/exercises/exerciseSelectors';
import { selectToday } from '../../store/workouts/workoutSelectors';
import { formatRelativeDay } from '../../utils/formatDate';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_VISIBLE_ITEM_COUNT = 4;

function ItemLine({ item }) {
  const exercise = useAppState(selectExercise, item.exerciseId);

  return (
    <View style={styles.row}>
      <Text numberOfLines={1} style={styles.fill}>
        {exercise.name}
      </Text>
      <Text color="muted" weight="medium" isTabular>
        {item.targetSets} × {item.targetReps}
      </Text>
    </View>
  );
}

export function RoutineCard({
  summary: { routine, lastDay, isNext },
  onStart,
  onEdit,
  onOpenMenu,
}) {
  const today = useAppState(selectToday);
  const hiddenItemCount = routine.items.length - MAX_VISIBLE_ITEM_COUNT;

  return (
    <Card style={styles.card}>
      <Touchable accessibilityHint="Edits the routine" onPress={onEdit} style={styles.card}>
        <View style={styles.titles}>
          <Text variant="heading" numberOfLines={2}>
            {routine.name}
          </Text>
          <Text variant="caption" color="muted">
            {formatRoutineSize(routine.items)}
          </Text>
        </View>
        <View style={styles.items}>
          {routine.items.slice(0, MAX_VISIBLE_ITEM_COUNT).map((item) => (
            <ItemLine key={item.exerciseId} item={item} />
          ))}
          {hiddenItemCount > 0 && (
            <Text variant="caption" color="muted">
              + {hiddenItemCount} more
            </Text>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${routine.name}`}
        variant="plain"
        onPress={onOpenMenu}
        style={styles.menu}
      />
      <View style={styles.row}>
        <Text variant="caption" color="muted" style={styles.fill}>
          {lastDay ? `Last done: ${formatRelativeDay(lastDay, today)}` : 'Not done yet'}
        </Text>
        <Button
          label="Start"
          aria-label={`Start ${routine.name}`}
          icon="play"
          variant={isNext ? 'primary' : 'secondary'}
          isCompact
          onPress={onStart}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  titles: { paddingRight: SPACING.xxl + SPACING.sm },
  menu: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  items: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
});
