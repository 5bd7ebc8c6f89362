import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/tokens';
import { useAppState } from '../../../context/StoreContext';
import { formatSet } from '../../../domain/training/formatTraining';
import { selectUnit } from '../../../store/settings/settingsSelectors';
import { selectLatestSetView } from '../../../store/voice/handsFreeSelectors';
import { Text } from '../../ui/Text';
import { RestRing } from './RestRing';

const RING_SIZE = 72;

/** The last set and the rest, reduced to one row while something else needs the screen. */
export function LatestSetRow() {
  const unit = useAppState(selectUnit);
  const view = useAppState(selectLatestSetView);
  if (!view) return null;

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="overline">{view.title}</Text>
        <Text variant="label" color="accent" numberOfLines={1}>
          {view.exerciseName}
        </Text>
        <Text variant="title">{formatSet(view.set, unit)}</Text>
      </View>
      <RestRing size={RING_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  texts: { flex: 1 },
});
