import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useAppState } from '../../context/StoreContext';
import { selectUnit } from '../../store/settings/settingsSelectors';
import { Text } from '../ui/Text';

const EXAMPLES = {
  lb: '“Bench press, three sets of ten at two twenty-five”',
  kg: '“Bench press, three sets of ten at eighty kilos”',
};

export function VoiceHint({ label }) {
  return (
    <View style={styles.hint}>
      <Text variant="overline">{label}</Text>
      <Text variant="headline" weight="medium" align="center" style={styles.example}>
        {EXAMPLES[useAppState(selectUnit)]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.md },
  example: { maxWidth: 262 },
});
