import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useOverlay } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useAppState } from '../../context/StoreContext';
import { selectActivityPage, selectWeekStreak } from '../../store/history/historySelectors';
import { selectIsHistoryLoaded } from '../../store/workouts/workoutSelectors';
import { formatDay, formatLongDay, formatTimeOfDay } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { MenuSheet } from '../ui/MenuSheet';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';
import { ActivityGrid } from './ActivityGrid';
import { PeriodPager } from './PeriodPager';

function WeekStreak() {
  const weekCount = useAppState(selectWeekStreak);
  const isHistoryLoaded = useAppState(selectIsHistoryLoaded);
  if (!isHistoryLoaded || weekCount === 0) return null;

  return (
    <View style={styles.streak}>
      <Icon name="flame" size={15} color="accent" />
      <Text variant="caption">
        {weekCount === 1 ? '1 week so far' : `${formatCount(weekCount, 'week')} in a row`}
      </Text>
    </View>
  );
}

export function ActivityCard() {
  const navigation = useNavigation();
  const { openSheet } = useOverlay();
  const { haptics } = useServices();
  const [pageIndex, setPageIndex] = useState(0);
  const page = useAppState(selectActivityPage, pageIndex);
  const period = [page.firstDay, page.lastDay].map((day) => formatDay(day, 'MMM yyyy')).join(' – ');

  function openWorkout({ workout }) {
    navigation.navigate('WorkoutDetail', { workoutId: workout.id });
  }

  function openDay({ day, workoutLogs }) {
    haptics.playSelection();
    if (workoutLogs.length === 1) return openWorkout(workoutLogs[0]);

    const items = workoutLogs.map((workoutLog, index) => ({
      icon: 'barbell-outline',
      label: `Workout ${index + 1}`,
      subtitle: `${formatTimeOfDay(workoutLog.workout.localStartTime)} · ${formatCount(workoutLog.sets.length, 'set')}`,
      onPress: () => openWorkout(workoutLog),
    }));
    openSheet(MenuSheet, { title: formatLongDay(day), items });
  }

  return (
    <Card style={styles.card}>
      <SectionLabel label="Activity" detail={<WeekStreak />} isInCard style={styles.heading} />
      <ActivityGrid
        weeks={page.weeks}
        label={`${formatCount(page.workoutCount, 'workout')}, ${period}`}
        onSelectCell={openDay}
      />
      <PeriodPager
        periodName="weeks"
        hasEarlier={page.hasEarlierPage}
        hasLater={pageIndex > 0}
        onStep={(step) => setPageIndex(pageIndex - step)}
        style={styles.pager}
      >
        <Text variant="caption" color="muted" align="center" aria-live="polite">
          {period}
        </Text>
      </PeriodPager>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.xs, paddingBottom: SPACING.xxs },
  heading: { minHeight: 18, marginBottom: SPACING.sm },
  streak: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  pager: { marginHorizontal: -SPACING.lg },
});
