import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useAppState } from '../../context/StoreContext';
import { formatSet } from '../../domain/training/formatTraining';
import { selectExercise } from '../../store/exercises/exerciseSelectors';
import { selectUnit } from '../../store/settings/settingsSelectors';
import { formatCount } from '../../utils/formatNumber';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** One row for an ExerciseLog: set count, name, record mark and top set. */
export function ExerciseSummaryRow({ exerciseLog, nameColor = 'text' }) {
  const { exerciseId, sets, topSet, record } = exerciseLog;
  const { name } = useAppState(selectExercise, exerciseId);
  const unit = useAppState(selectUnit);

  return (
    <View style={styles.row}>
      <Text variant="caption" weight="semibold" color="accent" style={styles.setCount}>
        {formatCount(sets.length, 'set')}
      </Text>
      <View style={styles.nameRow}>
        <Text
          color={record ? 'text' : nameColor}
          weight={record ? 'semibold' : 'regular'}
          numberOfLines={2}
          style={styles.name}
        >
          {name}
        </Text>
        {record && <Icon name="trophy" size={13} color="accent" />}
      </View>
      <Text variant="caption" color="muted">
        {formatSet(topSet, unit)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  setCount: { minWidth: 46 },
  nameRow: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
