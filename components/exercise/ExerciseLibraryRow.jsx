import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useAppState } from '../../context/StoreContext';
import { formatWeight } from '../../domain/training/formatTraining';
import { selectUnit } from '../../store/settings/settingsSelectors';
import { selectLatestExerciseLog } from '../../store/workouts/exerciseLogSelectors';
import { selectIsHistoryLoaded } from '../../store/workouts/workoutSelectors';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { describeExercise } from './describeExercise';

export function ExerciseLibraryRow({ exercise }) {
  const navigation = useNavigation();
  const heaviest = useAppState(selectLatestExerciseLog, exercise.id)?.bests.heaviest;
  const isHistoryLoaded = useAppState(selectIsHistoryLoaded);
  const unit = useAppState(selectUnit);

  return (
    <Card isPadded={false} style={styles.card}>
      <ListRow
        title={exercise.name}
        subtitle={describeExercise(exercise) + (exercise.isCustom ? ' · Custom' : '')}
        value={isHistoryLoaded && heaviest && `Best ${formatWeight(heaviest.set, unit)}`}
        onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: SPACING.sm } });
