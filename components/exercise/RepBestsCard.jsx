import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { listBestsByReps } from '../../domain/progress/recordList';
import { formatWeight } from '../../domain/training/formatTraining';
import { formatCount } from '../../utils/formatNumber';
import { Card } from '../ui/Card';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';

export function RepBestsCard({ bests, unit }) {
  return (
    <Card style={styles.card}>
      <SectionLabel label="Best weight by reps" isInCard />
      <View style={styles.grid}>
        {listBestsByReps(bests).map(({ set }) => (
          <View key={set.reps} accessible style={styles.cell}>
            <Text variant="footnote" color="muted">
              {formatCount(set.reps, 'rep')}
            </Text>
            <Text variant="headline" weight="bold">
              {formatWeight(set, unit)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  cell: { minWidth: '33.3%', paddingRight: SPACING.sm },
});
