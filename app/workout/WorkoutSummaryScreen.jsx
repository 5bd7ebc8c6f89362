import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { WorkoutNoteRow } from '../../components/history/WorkoutNoteRow';
import { usePremiumGate } from '../../components/premium/usePremiumGate';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ExerciseSummaryRow } from '../../components/workout/ExerciseSummaryRow';
import { NewRecordsCard } from '../../components/workout/NewRecordsCard';
import { SummaryHeader } from '../../components/workout/SummaryHeader';
import { WorkoutStats } from '../../components/workout/WorkoutStats';
import { SPACING } from '../../constants/tokens';
import { useServices } from '../../context/ServicesContext';
import { useAppState } from '../../context/StoreContext';
import { selectWorkoutLog } from '../../store/workouts/workoutSelectors';

export function WorkoutSummaryScreen({ navigation, route }) {
  const { haptics } = useServices();
  const requirePremium = usePremiumGate();
  const { workoutId } = route.params;
  const workoutLog = useAppState(selectWorkoutLog, workoutId);
  const doneButton = <Button label="Done" onPress={() => navigation.popTo('Tabs')} />;

  useEffect(() => {
    haptics.playSuccess();
  }, [haptics]);

  function saveAsRoutine() {
    requirePremium('routines', () => navigation.navigate('RoutineEditor', { workoutId }));
  }

  if (!workoutLog?.sets.length) {
    return (
      <Screen footer={doneButton}>
        <EmptyState
          icon="barbell-outline"
          title="Nothing to sum up"
          message="This workout has no sets."
        />
      </Screen>
    );
  }

  return (
    <Screen footer={doneButton}>
      <SummaryHeader workoutLog={workoutLog} />
      <WorkoutStats workoutLog={workoutLog} />
      {workoutLog.recordCount > 0 && <NewRecordsCard workoutLog={workoutLog} />}
      <Card style={styles.exercises}>
        {workoutLog.exerciseLogs.map((exerciseLog) => (
          <ExerciseSummaryRow key={exerciseLog.exerciseId} exerciseLog={exerciseLog} />
        ))}
      </Card>
      <ListGroup>
        <WorkoutNoteRow workout={workoutLog.workout} />
        {!workoutLog.workout.routineId && (
          <ListRow icon="list" title="Save as routine" onPress={saveAsRoutine} />
        )}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ exercises: { gap: SPACING.lg } });
