import { EmptyHistory } from '../../components/history/EmptyHistory';
import { useAddPastWorkout } from '../../components/history/useAddPastWorkout';
import { WorkoutList } from '../../components/history/WorkoutList';
import { useExport } from '../../components/transfer/useExport';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { FREE_HISTORY_DAY_COUNT } from '../../constants/premium';
import { useAppState } from '../../context/StoreContext';
import {
  selectFinishedWorkoutCount,
  selectHasActiveSets,
} from '../../store/history/historySelectors';
import { selectIsPremium } from '../../store/premium/premiumSelectors';
import { selectIsHistoryLoaded } from '../../store/workouts/workoutSelectors';
import { formatCount } from '../../utils/formatNumber';

function getOverline({ isHistoryLoaded, isPremium, workoutCount }) {
  if (isHistoryLoaded && workoutCount === 0) return 'Your log starts here';
  if (!isPremium) return `Last ${FREE_HISTORY_DAY_COUNT} days`;
  return isHistoryLoaded ? formatCount(workoutCount, 'workout') : 'Loading…';
}

export function HistoryScreen({ navigation }) {
  const isHistoryLoaded = useAppState(selectIsHistoryLoaded);
  const isPremium = useAppState(selectIsPremium);
  const workoutCount = useAppState(selectFinishedWorkoutCount);
  const hasActiveSets = useAppState(selectHasActiveSets);
  const addPastWorkout = useAddPastWorkout();
  const openExport = useExport();
  const isEmpty = isHistoryLoaded && workoutCount === 0 && !hasActiveSets;

  const header = (
    <ScreenHeader
      overline={getOverline({ isHistoryLoaded, isPremium, workoutCount })}
      title="History"
      actions={
        <>
          {!isEmpty && (
            <IconButton icon="add" label="Add a past workout" onPress={addPastWorkout} />
          )}
          <IconButton
            icon="chatbubble-ellipses-outline"
            label="Voice log"
            onPress={() => navigation.navigate('VoiceLog')}
          />
          <IconButton icon="share-outline" label="Export" onPress={() => openExport()} />
        </>
      }
    />
  );

  return (
    <Screen header={header} isScrollable={isEmpty}>
      {isEmpty ? <EmptyHistory onAddPastWorkout={addPastWorkout} /> : <WorkoutList />}
    </Screen>
  );
}
