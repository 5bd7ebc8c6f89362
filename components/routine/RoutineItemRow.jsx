import { Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { SIZES, SPACING } from '../../constants/tokens';
import { useServices } from '../../context/ServicesContext';
import { useAppState } from '../../context/StoreContext';
import { selectExercise } from '../../store/exercises/exerciseSelectors';
import { formatCount } from '../../utils/formatNumber';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** `moves` is `[{ label, onPress }]`; a screen reader offers them in place of dragging. */
export function RoutineItemRow({ item, moves, onPress }) {
  const exercise = useAppState(selectExercise, item.exerciseId);
  const { haptics } = useServices();
  const drag = useReorderableDrag();
  const targets = `${formatCount(item.targetSets, 'set')} of ${formatCount(item.targetReps, 'rep')}`;

  function startDragging() {
    haptics.playSelection();
    drag();
  }

  return (
    <Card isPadded={false} style={styles.row}>
      <Touchable
        aria-label={`${exercise.name}, ${targets}`}
        accessibilityActions={moves.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          moves.find(({ label }) => label === nativeEvent.actionName)?.onPress()
        }
        onPress={onPress}
        onLongPress={startDragging}
        style={styles.content}
      >
        <Text variant="headline">{exercise.name}</Text>
        <Text variant="caption" weight="semibold" color="accent">
          {targets}
        </Text>
      </Touchable>
      <Pressable
        accessible={false}
        aria-hidden
        tabIndex={-1}
        onPressIn={startDragging}
        style={styles.handle}
      >
        <Icon name="reorder-three" size={24} color="muted" />
      </Pressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginBottom: SPACING.sm },
  content: { flex: 1, gap: SPACING.xxs, paddingLeft: SPACING.lg, paddingVertical: SPACING.md },
  handle: { width: SIZES.touchTarget + SPACING.md, alignItems: 'center', justifyContent: 'center' },
});
