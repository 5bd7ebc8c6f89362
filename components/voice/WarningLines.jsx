import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** `isCentered` centers the lines as one block, so that their icons stay aligned. */
export function WarningLines({ texts, isCentered = true, variant = 'caption' }) {
  if (texts.length === 0) return null;

  return (
    <View style={[styles.lines, isCentered && styles.centered]}>
      {texts.map((text) => (
        <View key={text} style={styles.line}>
          <Icon name="information-circle" size={17} color="warning" />
          <Text variant={variant} color="warning" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACING.xs, maxWidth: '100%' },
  centered: { alignSelf: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flexShrink: 1 },
});
