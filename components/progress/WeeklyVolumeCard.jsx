import { View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useAppState } from '../../context/StoreContext';
import { useStyles } from '../../context/ThemeContext';
import { formatTotal, getDisplayTotal } from '../../domain/training/formatTraining';
import { selectWeekComparison } from '../../store/progress/progressSelectors';
import { selectUnit } from '../../store/settings/settingsSelectors';
import { selectToday } from '../../store/workouts/workoutSelectors';
import { formatDay } from '../../utils/formatDate';
import { formatNumber } from '../../utils/formatNumber';
import { Card } from '../ui/Card';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';
import { ChangePill } from './ChangePill';
import { Readout } from './Readout';

const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 3;

function DayBars({ day, volumeLb, lastWeekVolumeLb, maxVolumeLb, unit, isToday }) {
  const styles = useStyles(createStyles);
  const getBarSize = (barVolumeLb) => ({
    height: MIN_BAR_HEIGHT + (barVolumeLb / (maxVolumeLb || 1)) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT),
  });
  const label = `${formatDay(day, 'EEEE')}: ${formatTotal(volumeLb, unit)}, last week ${formatTotal(lastWeekVolumeLb, unit)}`;

  return (
    <View accessible aria-label={label} style={styles.day}>
      <View style={styles.bars}>
        <View style={[styles.bar, getBarSize(lastWeekVolumeLb)]} />
        <View style={[styles.bar, volumeLb > 0 && styles.thisWeek, getBarSize(volumeLb)]} />
      </View>
      <Text variant="footnote" weight={isToday ? 'bold' : null} color={isToday ? 'text' : 'muted'}>
        {formatDay(day, 'EEEEE')}
      </Text>
    </View>
  );
}

export function WeeklyVolumeCard() {
  const styles = useStyles(createStyles);
  const week = useAppState(selectWeekComparison);
  const unit = useAppState(selectUnit);
  const today = useAppState(selectToday);
  const lastWeekVolume = formatNumber(getDisplayTotal(week.lastWeekVolumeLb, unit));

  return (
    <Card>
      <SectionLabel
        label="Volume this week"
        detail={<ChangePill change={week.changePercent} suffix="%" />}
        isInCard
        style={styles.label}
      />
      <Readout
        value={getDisplayTotal(week.volumeLb, unit)}
        caption={`${unit} · last week ${lastWeekVolume}`}
      />
      <View style={styles.days}>
        {week.days.map((dayVolumes) => (
          <DayBars
            key={dayVolumes.day}
            {...dayVolumes}
            maxVolumeLb={week.maxDayVolumeLb}
            unit={unit}
            isToday={dayVolumes.day === today}
          />
        ))}
      </View>
    </Card>
  );
}

function createStyles({ colors, isDark }) {
  return {
    label: { minHeight: 24 },
    days: { flexDirection: 'row', marginTop: SPACING.md },
    day: { flex: 1, alignItems: 'center', gap: 6 },
    bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3, height: MAX_BAR_HEIGHT },
    bar: {
      width: 12,
      borderRadius: 4,
      backgroundColor: colors.muted,
      opacity: isDark ? 0.3 : 0.25,
    },
    thisWeek: { backgroundColor: colors.accent, opacity: 1 },
  };
}
