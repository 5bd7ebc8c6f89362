import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useAppState } from '../../context/StoreContext';
import { RANGE_DAY_COUNTS } from '../../domain/progress/exerciseSeries';
import { getDisplayTotal } from '../../domain/training/formatTraining';
import { selectExerciseSeries } from '../../store/progress/progressSelectors';
import { selectUnit } from '../../store/settings/settingsSelectors';
import { selectToday } from '../../store/workouts/workoutSelectors';
import { formatShortDay } from '../../utils/formatDate';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { ChangePill } from './ChangePill';
import { CHART_HEIGHT, LineChart } from './LineChart';
import { Readout } from './Readout';

const METRIC_LABELS = { e1rm: 'Estimated 1RM', volume: 'Volume' };
const METRIC_OPTIONS = Object.entries(METRIC_LABELS).map(([value, label]) => ({ value, label }));
const RANGE_OPTIONS = Object.keys(RANGE_DAY_COUNTS).map((value) => ({ value, label: value }));
const RANGE_NAMES = { '4w': '4 weeks', '12w': '12 weeks', '1y': 'year' };
const READOUT_HEIGHT = 46;

function SeriesChart({ label, seriesLb }) {
  const unit = useAppState(selectUnit);
  const today = useAppState(selectToday);
  const [touchedIndex, setTouchedIndex] = useState(null);
  const series = useMemo(
    () => seriesLb.map(({ day, valueLb }) => ({ day, value: getDisplayTotal(valueLb, unit) })),
    [seriesLb, unit],
  );
  const selectedIndex = series[touchedIndex] ? touchedIndex : series.length - 1;
  const { day, value } = series[selectedIndex];
  const dayLabel = formatShortDay(day, today);

  return (
    <View>
      <View style={styles.readoutRow}>
        <Readout value={value} caption={`${unit} · ${dayLabel}`} />
        <ChangePill change={value - series[0].value} suffix={` ${unit}`} />
      </View>
      <LineChart
        label={label}
        series={series}
        selectedIndex={selectedIndex}
        valueText={`${value} ${unit}, ${dayLabel}`}
        onSelect={setTouchedIndex}
      />
    </View>
  );
}

function EmptyChart({ metric, range }) {
  const sets = metric === 'e1rm' ? 'working sets of up to 12 reps' : 'sets';

  return (
    <View style={styles.empty}>
      <Icon name="analytics-outline" size={32} color="muted" />
      <Text color="muted" align="center">
        {`No ${sets} in the last ${RANGE_NAMES[range]}. Log one${range === '1y' ? '' : ' or pick a longer range'}.`}
      </Text>
    </View>
  );
}

export function ExerciseChartCard({ exerciseId }) {
  const [metric, setMetric] = useState('e1rm');
  const [range, setRange] = useState('12w');
  const seriesLb = useAppState(selectExerciseSeries, exerciseId, metric, range);

  return (
    <Card style={styles.card}>
      <SegmentedControl
        label="Chart"
        options={METRIC_OPTIONS}
        value={metric}
        onChange={setMetric}
      />
      {seriesLb.length === 0 ? (
        <EmptyChart metric={metric} range={range} />
      ) : (
        <SeriesChart label={`${METRIC_LABELS[metric]} chart`} seriesLb={seriesLb} />
      )}
      <SegmentedControl label="Range" options={RANGE_OPTIONS} value={range} onChange={setRange} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  readoutRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: READOUT_HEIGHT,
    paddingBottom: SPACING.sm,
  },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: READOUT_HEIGHT + CHART_HEIGHT,
    paddingHorizontal: SPACING.sm,
  },
});
