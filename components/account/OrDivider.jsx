import { View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useStyles } from '../../context/ThemeContext';
import { Text } from '../ui/Text';

export function OrDivider() {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.row}>
      <View style={styles.line} />
      <Text variant="overline">or</Text>
      <View style={styles.line} />
    </View>
  );
}

function createStyles({ colors }) {
  return {
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingBottom: SPACING.sm },
    line: { flex: 1, height: 1, backgroundColor: colors.divider },
  };
}
