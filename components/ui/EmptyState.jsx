import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { Button } from './Button';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

/** Centres itself in the free space. `children` render below the action. */
export function EmptyState({ icon, tone, title, message, actionLabel, onAction, style, children }) {
  return (
    <View style={[styles.container, style]}>
      <IconBadge icon={icon} tone={tone} size={80} />
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="muted" align="center">
            {message}
          </Text>
        )}
      </View>
      {onAction && <Button label={actionLabel} onPress={onAction} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gutter,
    paddingVertical: SPACING.xl,
  },
  texts: { maxWidth: 280, gap: 6 },
  action: { minWidth: 220 },
});
