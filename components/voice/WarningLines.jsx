import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function WarningLines({ texts, isCentered = true, variant = 'caption' }) {
  return texts.map((text) => (
    <View key={text} style={[styles.line, isCentered && styles.centered]}>
      <Icon name="information-circle" size={17} color="warning" />
      <Text variant={variant} color="warning" style={styles.text}>
        {text}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
