import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { Text } from './Text';

export function LoadingState({ message, style }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.container, style]}>
      <ActivityIndicator aria-label={message} color={colors.accent} />
      <Text variant="caption" color="muted" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});
