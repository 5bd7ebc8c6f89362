import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING, TONES } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const VARIANTS = {
  info: { ...TONES.accent, defaultIcon: 'information-circle' },
  success: { ...TONES.success, defaultIcon: 'checkmark-circle' },
  warning: { ...TONES.warning, defaultIcon: 'warning' },
  danger: { ...TONES.danger, defaultIcon: 'alert-circle' },
};

/** An inline banner. `tone` is `info`, `success`, `warning` or `danger`, which is announced. */
export function Notice({ tone = 'info', icon, title, message, actionLabel, onAction, onDismiss }) {
  const { colors } = useTheme();
  const { color, fill, defaultIcon } = VARIANTS[tone];
  useAnnouncement(tone === 'danger' ? (message ?? title) : null);

  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <Icon name={icon ?? defaultIcon} color={color} />
      <View style={styles.texts}>
        {Boolean(title) && <Text variant="label">{title}</Text>}
        {Boolean(message) && <Text variant="caption">{message}</Text>}
        {onAction && (
          <Touchable onPress={onAction} style={styles.action}>
            <Text variant="label" color={color}>
              {actionLabel}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          variant="plain"
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: SPACING.md, borderRadius: RADII.tile },
  texts: { flex: 1, justifyContent: 'center', gap: SPACING.xxs },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
  },
  dismiss: { margin: -SPACING.md, marginLeft: 0 },
});
