import { useNavigation } from '@react-navigation/native';

import { useOverlay } from '../../context/OverlayContext';
import { useActions, useAppState } from '../../context/StoreContext';
import { selectWorkoutTitle } from '../../store/workouts/workoutPlanSelectors';
import {
  selectActiveWorkoutLog,
  selectResumableWorkoutLog,
} from '../../store/workouts/workoutSelectors';
import { formatDay } from '../../utils/formatDate';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { showErrorToast } from '../ui/toast';
import { useAsyncAction } from '../ui/useAsyncAction';
import { ManualSetSheet } from '../workout/ManualSetSheet';
import { NewRecordsCard } from '../workout/NewRecordsCard';
import { WorkoutExerciseList } from '../workout/WorkoutExerciseList';
import { WorkoutStats } from '../workout/WorkoutStats';
import { useOpenToday } from './useOpenToday';
import { WorkoutActions } from './WorkoutActions';
import { WorkoutNoteRow } from './WorkoutNoteRow';
import { WorkoutStartRow } from './WorkoutStartRow';

export function WorkoutDetail({ workoutLog }) {
  const navigation = useNavigation();
  const openToday = useOpenToday();
  const { openSheet } = useOverlay();
  const { resumeWorkout } = useActions();
  const title = useAppState(selectWorkoutTitle, workoutLog);
  const isActive = useAppState(selectActiveWorkoutLog) === workoutLog;
  const isResumable = useAppState(selectResumableWorkoutLog) === workoutLog;
  const { workout, day, sets } = workoutLog;
  const hasSets = sets.length > 0;

  const addSet = () => openSheet(ManualSetSheet, { workoutId: workout.id });
  const [resumeAndOpenToday] = useAsyncAction(async () => {
    if (await resumeWorkout()) openToday();
    else showErrorToast('This workout ended too long ago to resume.');
  });

  const header = (
    <ScreenHeader
      compactTitle={title}
      onBack={navigation.goBack}
      actions={<WorkoutActions workoutId={workout.id} title={title} hasSets={hasSets} />}
    />
  );

  function renderFooter() {
    if (isActive) return <Button label="Continue workout" onPress={openToday} />;
    if (!hasSets) return <Button icon="add" label="Add set" onPress={addSet} />;
    return (
      isResumable && <Button icon="play" label="Resume workout" onPress={resumeAndOpenToday} />
    );
  }

  return (
    <Screen header={header} footer={renderFooter()}>
      <ScreenHeader
        overline={isActive ? 'In progress' : formatDay(day, 'EEEE, MMMM d, yyyy')}
        title={title}
      />
      {hasSets && <WorkoutStats workoutLog={workoutLog} />}
      {workoutLog.recordCount > 0 && <NewRecordsCard workoutLog={workoutLog} />}
      <WorkoutExerciseList workoutId={workout.id} />
      {hasSets ? (
        <Button variant="secondary" icon="add" label="Add set" onPress={addSet} />
      ) : (
        <EmptyState
          icon="barbell-outline"
          title="No sets yet"
          message="This workout shows in History once it has a set."
        />
      )}
      <ListGroup label="Details">
        {/* Moving a workout finishes it, so one in progress keeps its start. */}
        {!isActive && <WorkoutStartRow workoutLog={workoutLog} />}
        <WorkoutNoteRow workout={workout} />
      </ListGroup>
    </Screen>
  );
}
