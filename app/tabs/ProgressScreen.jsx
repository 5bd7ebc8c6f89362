import { MuscleSplitCard } from '../../components/progress/MuscleSplitCard';
import { PersonalRecordList } from '../../components/progress/PersonalRecordList';
import { WeeklyVolumeCard } from '../../components/progress/WeeklyVolumeCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { LoadingState } from '../../components/ui/LoadingState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAppState } from '../../context/StoreContext';
import { selectHasSets } from '../../store/progress/progressSelectors';
import { selectIsHistoryLoaded, selectToday } from '../../store/workouts/workoutSelectors';
import { formatWeekRange } from '../../utils/formatDate';

function ProgressContent({ navigation }) {
  const isHistoryLoaded = useAppState(selectIsHistoryLoaded);
  const hasSets = useAppState(selectHasSets);

  if (!isHistoryLoaded) return <LoadingState message="Adding up your training…" />;
  if (!hasSets) {
    return (
      <EmptyState
        icon="stats-chart-outline"
        title="Nothing to measure yet"
        message="Your weekly volume, muscle split and records appear with your first set."
        actionLabel="Log a set"
        onAction={() => navigation.navigate('Today')}
      />
    );
  }
  return (
    <>
      <WeeklyVolumeCard />
      <MuscleSplitCard />
      <PersonalRecordList />
    </>
  );
}

export function ProgressScreen({ navigation }) {
  const today = useAppState(selectToday);

  return (
    <Screen header={<ScreenHeader overline={formatWeekRange(today)} title="Progress" />}>
      <ProgressContent navigation={navigation} />
    </Screen>
  );
}
