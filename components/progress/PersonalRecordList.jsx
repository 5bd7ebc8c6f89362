import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useAppState } from '../../context/StoreContext';
import { formatSet, formatTotal } from '../../domain/training/formatTraining';
import { getWorkoutDay } from '../../domain/training/summarizeWorkout';
import { selectExercise } from '../../store/exercises/exerciseSelectors';
import { selectPersonalRecords } from '../../store/progress/progressSelectors';
import { selectUnit } from '../../store/settings/settingsSelectors';
import { selectToday } from '../../store/workouts/workoutSelectors';
import { formatRelativeDay } from '../../utils/formatDate';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { SetText } from '../workout/SetText';
import { keepOnOneLine } from '../ui/keepOnOneLine';

const COLLAPSED_ROW_COUNT = 8;

function PersonalRecordRow({ exerciseId, heaviest, bestE1rm, isNew }) {
  const navigation = useNavigation();
  const { name } = useAppState(selectExercise, exerciseId);
  const unit = useAppState(selectUnit);
  const today = useAppState(selectToday);
  const day = formatRelativeDay(getWorkoutDay(heaviest.workout), today);
  const estimate = bestE1rm && keepOnOneLine(`est. 1RM ${formatTotal(bestE1rm.valueLb, unit)}`);
  const detail = estimate ? `${day} · ${estimate}` : day;

  return (
    <Touchable
      aria-label={`${name}, ${isNew ? 'new record' : 'record'} ${formatSet(heaviest.set, unit)}, ${detail}`}
      onPress={() => navigation.navigate('ExerciseDetail', { exerciseId })}
      style={styles.row}
    >
      <View style={styles.texts}>
        <View style={styles.nameLine}>
          <Text variant="label" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          {isNew && <Pill label="New" icon="trophy" />}
        </View>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </View>
      <SetText set={heaviest.set} unit={unit} />
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}

export function PersonalRecordList() {
  const records = useAppState(selectPersonalRecords);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRecords = isExpanded ? records : records.slice(0, COLLAPSED_ROW_COUNT);
  if (records.length === 0) return null;

  return (
    <ListGroup label="Personal records">
      {visibleRecords.map((record) => (
        <PersonalRecordRow key={record.exerciseId} {...record} />
      ))}
      {visibleRecords.length < records.length && (
        <Button
          label={`Show all ${records.length}`}
          variant="text"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: SPACING.xxs },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  name: { flexShrink: 1 },
});
