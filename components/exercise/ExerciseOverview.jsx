import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useAppState } from '../../context/StoreContext';
import { formatTotal, formatWeight, getDisplayTotal } from '../../domain/training/formatTraining';
import { selectIsPremium } from '../../store/premium/premiumSelectors';
import { selectE1rmTrendPercent } from '../../store/progress/progressSelectors';
import { selectUnit } from '../../store/settings/settingsSelectors';
import { selectLatestExerciseLog } from '../../store/workouts/exerciseLogSelectors';
import { selectToday } from '../../store/workouts/workoutSelectors';
import { formatRelativeDay } from '../../utils/formatDate';
import { formatCompactNumber, formatCount } from '../../utils/formatNumber';
import { LockedRow } from '../premium/LockedRow';
import { ExerciseChartCard } from '../progress/ExerciseChartCard';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionLabel } from '../ui/SectionLabel';
import { StatRow } from '../ui/StatRow';
import { describeExercise } from './describeExercise';
import { RepBestsCard } from './RepBestsCard';
import { keepOnOneLine } from '../ui/keepOnOneLine';

const NO_VALUE = '–';

function listStats({ bests, totalVolumeLb }, unit) {
  const { heaviest, bestE1rm } = bests;
  const volume = formatCompactNumber(getDisplayTotal(totalVolumeLb, unit));
  return [
    { label: 'Heaviest', value: heaviest ? formatWeight(heaviest.set, unit) : NO_VALUE },
    { label: 'Est. 1RM', value: bestE1rm ? formatTotal(bestE1rm.valueLb, unit) : NO_VALUE },
    { label: 'Volume', value: `${volume} ${unit}` },
  ];
}

function describeTrend(percent) {
  if (percent === 0) return 'Estimated 1RM steady over 12 weeks';
  return `Estimated 1RM ${percent > 0 ? 'up' : 'down'} ${Math.abs(percent)}% in 12 weeks`;
}

function ExerciseHeader({ exercise, exerciseLog, isPremium }) {
  const trendPercent = useAppState(selectE1rmTrendPercent, exercise.id);
  const today = useAppState(selectToday);
  const overline = describeExercise(exercise);
  if (!exerciseLog) return <ScreenHeader overline={overline} title={exercise.name} />;

  const hasTrend = isPremium && trendPercent !== null;
  return (
    <ScreenHeader
      overline={`${overline} · ${keepOnOneLine(formatCount(exerciseLog.workoutCount, 'workout'))}`}
      title={exercise.name}
      subtitle={
        hasTrend
          ? describeTrend(trendPercent)
          : `Last trained: ${formatRelativeDay(exerciseLog.day, today)}`
      }
    />
  );
}

function SpokenNamesCard({ exercise }) {
  return (
    <Card style={styles.spokenNames}>
      <SectionLabel label="You can say" isInCard />
      <ChipRow isWrapping>
        {[...new Set([exercise.name.toLowerCase(), ...exercise.aliases])].map((spokenName) => (
          <Chip key={spokenName} label={spokenName} />
        ))}
      </ChipRow>
    </Card>
  );
}

/** The top of an exercise's page: its bests, chart and spoken names. */
export function ExerciseOverview({ exercise }) {
  const exerciseLog = useAppState(selectLatestExerciseLog, exercise.id);
  const isPremium = useAppState(selectIsPremium);
  const unit = useAppState(selectUnit);

  return (
    <View style={styles.overview}>
      <ExerciseHeader exercise={exercise} exerciseLog={exerciseLog} isPremium={isPremium} />
      {exerciseLog && <StatRow stats={listStats(exerciseLog, unit)} />}
      {exerciseLog && isPremium && <ExerciseChartCard exerciseId={exercise.id} />}
      {exerciseLog && !isPremium && (
        <LockedRow
          feature="charts"
          title="Strength and volume charts"
          subtitle="See how this lift grows with Premium."
        />
      )}
      {exerciseLog?.bests.heaviest && <RepBestsCard bests={exerciseLog.bests} unit={unit} />}
      {!exercise.deleted && <SpokenNamesCard exercise={exercise} />}
      {exerciseLog && <SectionLabel label="Past sets" />}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md },
  spokenNames: { gap: SPACING.xs, paddingBottom: SPACING.md },
});
