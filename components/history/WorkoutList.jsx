import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useAppState } from '../../context/StoreContext';
import {
  selectHasActiveSets,
  selectHistoryPage,
  selectLockedWorkoutCount,
} from '../../store/history/historySelectors';
import { selectIsPremium } from '../../store/premium/premiumSelectors';
import { selectActiveWorkoutLog } from '../../store/workouts/workoutSelectors';
import { formatDay } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';
import { EmptyState } from '../ui/EmptyState';
import { SectionLabel } from '../ui/SectionLabel';
import { ActivityCard } from './ActivityCard';
import { OlderItemsRow } from './OlderItemsRow';
import { PagedList } from './PagedList';
import { useStartWorkout } from './useStartWorkout';
import { WorkoutCard } from './WorkoutCard';

const PAGE_SIZE = 20;

function renderRow({ item: row }) {
  if (row.type === 'workout') return <WorkoutCard workoutLog={row.workoutLog} />;
  return (
    <SectionLabel
      label={formatDay(row.month, 'MMMM yyyy')}
      detail={formatCount(row.workoutCount, 'workout')}
      color="text"
      style={styles.heading}
    />
  );
}

// Subscribes on its own, so that logging a set renders this card and not the list.
function ActiveWorkoutSection() {
  const workoutLog = useAppState(selectActiveWorkoutLog);
  if (!useAppState(selectHasActiveSets)) return null;

  return (
    <>
      <SectionLabel label="In progress" color="accent" style={styles.heading} />
      <WorkoutCard workoutLog={workoutLog} isActive />
    </>
  );
}

function NoRecentWorkouts() {
  const startWorkout = useStartWorkout();
  if (useAppState(selectHasActiveSets)) return null;

  return (
    <EmptyState
      icon="calendar-outline"
      title="No recent workouts"
      message="Your next one will show up here."
      actionLabel="Start workout"
      onAction={startWorkout}
    />
  );
}

export function WorkoutList() {
  const listRef = useRef(null);
  const isPremium = useAppState(selectIsPremium);
  const lockedCount = useAppState(selectLockedWorkoutCount);
  useScrollToTop(listRef);

  return (
    <PagedList
      ref={listRef}
      selectPage={selectHistoryPage}
      pageSize={PAGE_SIZE}
      renderRow={renderRow}
      header={
        <>
          {isPremium && <ActivityCard />}
          <ActiveWorkoutSection />
        </>
      }
      emptyState={<NoRecentWorkouts />}
      footer={<OlderItemsRow count={lockedCount} singular="older workout" />}
      loadingMessage="Loading older workouts…"
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.lg },
});
