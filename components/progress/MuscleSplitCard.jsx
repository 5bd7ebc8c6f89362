import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useAppState } from '../../context/StoreContext';
import { selectMuscleSplitThisWeek } from '../../store/progress/progressSelectors';
import { sumBy } from '../../utils/collections';
import { formatCount } from '../../utils/formatNumber';
import { capitalize } from '../../utils/formatText';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';
import { BodyFigure } from './BodyFigure';

// Each figure takes this share of the window width, which leaves the bars about half of the card.
const FIGURE_WIDTH_SHARE = 0.2;
const MAX_FIGURE_WIDTH = 90;

function MuscleRow({ muscleGroup, setCount, share, largestShare }) {
  const name = capitalize(muscleGroup);
  const percent = `${Math.round(share * 100)}%`;

  return (
    <View
      accessible
      aria-label={`${name}: ${percent}, ${formatCount(setCount, 'set')}`}
      style={styles.row}
    >
      <View style={styles.labels}>
        <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.5}>
          {name}
        </Text>
        <Text variant="caption" color="muted" isTabular maxFontSizeMultiplier={1.5}>
          {percent}
        </Text>
      </View>
      <ProgressBar progress={share / largestShare} style={styles.bar} />
    </View>
  );
}

export function MuscleSplitCard() {
  const split = useAppState(selectMuscleSplitThisWeek);
  const figureWidth = Math.min(useWindowDimensions().width * FIGURE_WIDTH_SHARE, MAX_FIGURE_WIDTH);
  const setCount = sumBy(split, (muscle) => muscle.setCount);

  return (
    <Card style={styles.card}>
      <SectionLabel label="Muscle split" detail={formatCount(setCount, 'set')} isInCard />
      {split.length === 0 ? (
        <Text color="muted">Log a set this week to see which muscles you train most.</Text>
      ) : (
        <View style={styles.columns}>
          <View style={styles.rows}>
            {split.map((muscle) => (
              <MuscleRow key={muscle.muscleGroup} {...muscle} largestShare={split[0].share} />
            ))}
          </View>
          <BodyFigure split={split} width={figureWidth} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  rows: { flex: 1, gap: SPACING.sm },
  row: { gap: SPACING.xxs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  bar: { height: 6 },
});
