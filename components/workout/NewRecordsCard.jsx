import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useAppState } from '../../context/StoreContext';
import { formatTotal, formatWeight, getRecordGain } from '../../domain/training/formatTraining';
import { selectExercise } from '../../store/exercises/exerciseSelectors';
import { selectUnit } from '../../store/settings/settingsSelectors';
import { formatCount, formatNumber } from '../../utils/formatNumber';
import { Card } from '../ui/Card';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';

function RecordRow({ record }) {
  const { name } = useAppState(selectExercise, record.set.exerciseId);
  const unit = useAppState(selectUnit);
  const isWeightRecord = record.kind === 'weight';

  return (
    <View accessible style={styles.row}>
      <View style={styles.titles}>
        <Text variant="label">{name}</Text>
        <Text variant="caption" color="muted">
          {isWeightRecord ? 'Heaviest weight' : 'Estimated 1RM'}
        </Text>
      </View>
      <Text variant="headline" weight="bold">
        {isWeightRecord ? formatWeight(record.set, unit) : formatTotal(record.valueLb, unit)}
      </Text>
      <Text variant="caption" color="success">
        {`+${formatNumber(getRecordGain(record, unit))}`}
      </Text>
    </View>
  );
}

export function NewRecordsCard({ workoutLog }) {
  const { exerciseLogs, recordCount } = workoutLog;

  return (
    <Card variant="accent" style={styles.card}>
      <SectionLabel label={formatCount(recordCount, 'new record')} color="accent" isInCard />
      {exerciseLogs.map(
        ({ exerciseId, record }) => record && <RecordRow key={exerciseId} record={record} />,
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1 },
});
