import { View } from 'react-native';

import { RADII, SPACING } from '../../constants/tokens';
import { useAppState } from '../../context/StoreContext';
import { useStyles } from '../../context/ThemeContext';
import { formatTotal } from '../../domain/training/formatTraining';
import { selectUnit } from '../../store/settings/settingsSelectors';
import { selectWeekSummary } from '../../store/today/todaySelectors';
import { formatDay, WEEKDAY_INITIALS } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';

export function WeekStrip() {
  const styles = useStyles(createStyles);
  const { days, workoutCount, volumeLb } = useAppState(selectWeekSummary);
  const unit = useAppState(selectUnit);
  const totals = `${formatCount(workoutCount, 'workout')} · ${formatTotal(volumeLb, unit)}`;

  return (
    <Card style={styles.card}>
      <SectionLabel label="This week" detail={workoutCount > 0 ? totals : 'Nothing yet'} isInCard />
      <View style={styles.days}>
        {days.map(({ day, isToday, hasWorkout }, index) => (
          <View
            key={day}
            accessible
            aria-label={`${formatDay(day, 'EEEE')}: ${hasWorkout ? 'trained' : 'no workout'}`}
            style={styles.day}
          >
            <View style={[styles.circle, isToday && styles.today, hasWorkout && styles.trained]}>
              {hasWorkout && <Icon name="checkmark" size={18} color="onAccent" />}
            </View>
            <Text variant="footnote" color={isToday ? 'text' : 'muted'} maxFontSizeMultiplier={1.4}>
              {WEEKDAY_INITIALS[index]}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

function createStyles({ colors }) {
  return {
    card: { gap: SPACING.md },
    days: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.xs },
    day: { flex: 1, maxWidth: 36, alignItems: 'center', gap: 6 },
    circle: {
      width: '100%',
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.full,
      backgroundColor: colors.control,
    },
    today: { borderWidth: 2, borderColor: colors.accent },
    trained: { backgroundColor: colors.accent },
  };
}
