import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useAppState } from '../../context/StoreContext';
import { formatTotal } from '../../domain/training/formatTraining';
import { selectUnit } from '../../store/settings/settingsSelectors';
import { selectToday } from '../../store/workouts/workoutSelectors';
import { formatRelativeDay } from '../../utils/formatDate';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { SetText } from '../workout/SetText';
import { SetNumber } from '../workout/SetNumber';
import { listSetRows } from '../../domain/training/setRows';

/** One workout's sets of one exercise. It opens that workout. */
export function PastSetsCard({ exerciseLog }) {
  const navigation = useNavigation();
  const unit = useAppState(selectUnit);
  const today = useAppState(selectToday);
  const { workout, day, sets, record, volumeLb } = exerciseLog;

  return (
    <Card
      onPress={() => navigation.navigate('WorkoutDetail', { workoutId: workout.id })}
      style={styles.card}
    >
      <View style={styles.line}>
        <Text variant="label" style={styles.day}>
          {formatRelativeDay(day, today)}
        </Text>
        <Text variant="caption" color="muted">
          {formatTotal(volumeLb, unit)}
        </Text>
        <Icon name="chevron-forward" size={16} color="muted" />
      </View>
      <View style={styles.sets}>
        {listSetRows(sets).map(({ set, number }, index) => (
          <View key={index} style={[styles.line, styles.set]}>
            <SetNumber number={number} isWarmup={set.isWarmup} />
            <SetText set={set} unit={unit} />
            {set === record?.set && (
              <View aria-label="personal record">
                <Icon name="trophy" size={14} color="accent" />
              </View>
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, marginTop: SPACING.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  day: { flex: 1 },
  sets: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6 },
  set: { minWidth: '50%', gap: SPACING.xs, paddingRight: SPACING.xs },
});
