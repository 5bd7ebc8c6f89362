import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={16} color="danger" />
      <Text role="alert" variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  message: { flex: 1 },
});
