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

const NAME_WIDTH = 88;
const PERCENT_WIDTH = 38;
const MAX_FONT_SCALE = 1.5;

function MuscleRow({ muscleGroup, setCount, share, largestShare }) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const name = capitalize(muscleGroup);
  const percent = `${Math.round(share * 100)}%`;

  return (
    <View
      accessible
      aria-label={`${name}: ${percent}, ${formatCount(setCount, 'set')}`}
      style={styles.row}
    >
      <Text
        weight="medium"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={{ minWidth: NAME_WIDTH * fontScale }}
      >
        {name}
      </Text>
      <ProgressBar progress={share / largestShare} style={styles.bar} />
      <Text
        variant="caption"
        color="muted"
        align="right"
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={{ minWidth: PERCENT_WIDTH * fontScale }}
      >
        {percent}
      </Text>
    </View>
  );
}

export function MuscleSplitCard() {
  const split = useAppState(selectMuscleSplitThisWeek);
  const setCount = sumBy(split, (muscle) => muscle.setCount);

  return (
    <Card style={styles.card}>
      <SectionLabel label="Muscle split" detail={formatCount(setCount, 'set')} isInCard />
      {split.length === 0 ? (
        <Text color="muted">Log a set this week to see which muscles you train most.</Text>
      ) : (
        <>
          <View style={styles.rows}>
            {split.map((muscle) => (
              <MuscleRow key={muscle.muscleGroup} {...muscle} largestShare={split[0].share} />
            ))}
          </View>
          <BodyFigure split={split} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  rows: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  bar: { flex: 1 },
});
