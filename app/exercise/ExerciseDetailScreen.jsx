import { ExerciseOverview } from '../../components/exercise/ExerciseOverview';
import { PastSetsCard } from '../../components/exercise/PastSetsCard';
import { OlderItemsRow } from '../../components/history/OlderItemsRow';
import { PagedList } from '../../components/history/PagedList';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { LoadingState } from '../../components/ui/LoadingState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ManualSetSheet } from '../../components/workout/ManualSetSheet';
import { useOverlay } from '../../context/OverlayContext';
import { useAppState } from '../../context/StoreContext';
import { selectExercise } from '../../store/exercises/exerciseSelectors';
import {
  selectLockedExerciseLogCount,
  selectExerciseHistoryPage,
} from '../../store/progress/progressSelectors';
import { selectLatestExerciseLog } from '../../store/workouts/exerciseLogSelectors';
import { selectIsHistoryLoaded } from '../../store/workouts/workoutSelectors';

// The first page lies below the chart, off screen, yet is drawn before the screen appears.
const PAGE_SIZE = 5;

const renderRow = ({ item }) => <PastSetsCard exerciseLog={item.exerciseLog} />;

function ListFooter({ exerciseId }) {
  const { openSheet } = useOverlay();
  const exerciseLog = useAppState(selectLatestExerciseLog, exerciseId);
  const lockedCount = useAppState(selectLockedExerciseLogCount, exerciseId);
  if (exerciseLog) return <OlderItemsRow count={lockedCount} singular="older workout" />;

  return (
    <EmptyState
      icon="barbell-outline"
      title="No sets yet"
      message="Log this lift once and your bests will show up here."
      actionLabel="Log a set"
      onAction={() => openSheet(ManualSetSheet, { exerciseId })}
    />
  );
}

export function ExerciseDetailScreen({ navigation, route }) {
  const { exerciseId } = route.params;
  const exercise = useAppState(selectExercise, exerciseId);
  const isHistoryLoaded = useAppState(selectIsHistoryLoaded);

  const editButton = exercise.id && (
    <IconButton
      icon="create-outline"
      label="Edit exercise"
      onPress={() => navigation.navigate('ExerciseForm', { exerciseId })}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          compactTitle={exercise.name}
          onBack={navigation.goBack}
          actions={editButton}
        />
      }
      isScrollable={false}
    >
      {isHistoryLoaded ? (
        <PagedList
          selectPage={(state, rowLimit) => selectExerciseHistoryPage(state, exerciseId, rowLimit)}
          pageSize={PAGE_SIZE}
          renderRow={renderRow}
          header={<ExerciseOverview exercise={exercise} />}
          footer={<ListFooter exerciseId={exerciseId} />}
          loadingMessage="Loading older sets…"
        />
      ) : (
        <LoadingState message="Loading your sets…" />
      )}
    </Screen>
  );
}
