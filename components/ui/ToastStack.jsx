import { toast, useToaster } from '@backpackapp-io/react-native-toast';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATIONS, RADII, SIZES, SPACING } from '../../constants/tokens';
import { useStyles } from '../../context/ThemeContext';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useAsyncAction } from './useAsyncAction';

const MAX_VISIBLE_TOAST_COUNT = 3;

function Toast({ id, type, message, onUndo }) {
  const styles = useStyles(createStyles);
  const [undoChange] = useAsyncAction(async () => {
    await onUndo();
    toast.remove(id);
  });

  return (
    <Animated.View
      entering={FadeInUp.duration(DURATIONS.normal)}
      style={[styles.toast, !onUndo && styles.passive]}
    >
      {type === 'error' && <Icon name="alert-circle" color="danger" />}
      <Text role="alert" variant="label" weight="medium" style={styles.message}>
        {message}
      </Text>
      {onUndo && (
        <View style={styles.actions}>
          <Button label="Undo" variant="text" onPress={undoChange} style={styles.undo} />
          <IconButton
            icon="close"
            label="Hide message"
            variant="plain"
            onPress={() => toast.remove(id)}
          />
        </View>
      )}
    </Animated.View>
  );
}

/**
 * Uses the library's headless hook: its own view wraps each toast in one pressable, which would
 * hide the Undo button from screen readers.
 */
export function ToastStack() {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { toasts } = useToaster();
  const visibleToasts = toasts.filter(({ visible }) => visible).slice(0, MAX_VISIBLE_TOAST_COUNT);

  // The library's queue is global, and an Undo must not outlive the store that it would change.
  useEffect(() => () => toast.remove(), []);

  return (
    <View style={[styles.stack, { top: insets.top + SPACING.sm }]}>
      {visibleToasts.map(({ id, type, message, onPress }) => (
        <Toast key={id} id={id} type={type} message={message} onUndo={onPress} />
      ))}
    </View>
  );
}

function createStyles({ colors, shadows }) {
  return {
    stack: {
      position: 'absolute',
      left: SPACING.lg,
      right: SPACING.lg,
      alignItems: 'center',
      gap: SPACING.sm,
      pointerEvents: 'box-none',
    },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      width: '100%',
      maxWidth: SIZES.maxContentWidth,
      minHeight: 60,
      paddingHorizontal: SPACING.lg,
      borderWidth: 1,
      borderColor: colors.divider,
      borderRadius: RADII.card,
      backgroundColor: colors.raised,
      boxShadow: shadows.floating,
    },
    passive: { pointerEvents: 'none' },
    message: { flex: 1, paddingVertical: SPACING.md },
    actions: { flexDirection: 'row', marginRight: -SPACING.md },
    undo: { paddingHorizontal: SPACING.sm },
  };
}
