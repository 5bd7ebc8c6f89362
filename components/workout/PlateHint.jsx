import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { getPlatesPerSide } from '../../domain/training/plates';
import { groupBy } from '../../utils/collections';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';

const MAX_SEPARATE_PLATE_COUNT = 3;

function listPlateLabels(plates) {
  if (plates.length <= MAX_SEPARATE_PLATE_COUNT) return plates.map(String);
  return [...groupBy(plates, String)].map(([weight, { length }]) =>
    length > 1 ? `${length} × ${weight}` : weight,
  );
}

/** The plates for a barbell `set`, in the unit that it was entered in. */
export function PlateHint({ set, displayUnit }) {
  const plates = getPlatesPerSide(set);
  if (!plates) return null;
  if (plates.length === 0) return <Text variant="overline">Empty bar</Text>;

  return (
    <View
      accessible
      aria-label={`Plates per side: ${plates.join(', ')} ${set.unit}`}
      style={styles.row}
    >
      <Text variant="overline" style={styles.label}>
        {set.unit === displayUnit ? 'Per side' : `${set.unit} per side`}
      </Text>
      <View style={styles.row}>
        {listPlateLabels(plates).map((label, index) => (
          <Pill key={index} label={label} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  label: { marginRight: SPACING.xs },
});
