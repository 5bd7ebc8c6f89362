import { useEffect } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { DURATIONS, RADII, SPACING } from '../../constants/tokens';
import { useStyles } from '../../context/ThemeContext';
import { Button } from './Button';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { useBackButton } from './useBackButton';
import { useScreenReaderFocus } from './useScreenReaderFocus';

/**
 * Rendered by `showDialog`. `actions` is `[{ label, variant, onPress }]`. The cancel button, the
 * backdrop and Android's back button call `onCancel`; `cancelLabel: null` omits that button.
 */
export function Dialog({
  icon,
  tone,
  title,
  message,
  actions = [],
  cancelLabel = 'Cancel',
  onCancel,
  onClose,
}) {
  const styles = useStyles(createStyles);

  function closeAndCall(callback) {
    onClose();
    callback?.();
  }

  const cancelDialog = () => closeAndCall(onCancel);
  useBackButton(true, cancelDialog);
  const titleRef = useScreenReaderFocus(title);

  // The keyboard would cover the buttons.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Animated.View entering={FadeIn.duration(DURATIONS.fast)} style={styles.container}>
      <Pressable
        accessible={false}
        aria-hidden
        tabIndex={-1}
        onPress={cancelDialog}
        style={styles.backdrop}
      />
      <View
        role="alertdialog"
        aria-label={title}
        onAccessibilityEscape={cancelDialog}
        style={styles.card}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <View style={styles.texts}>
            {icon && <IconBadge icon={icon} tone={tone} size={52} />}
            <Text ref={titleRef} accessible role="heading" variant="heading" align="center">
              {title}
            </Text>
            {Boolean(message) && (
              <Text color="muted" align="center">
                {message}
              </Text>
            )}
          </View>
          {actions.map(({ label, variant, onPress }) => (
            <Button
              key={label}
              label={label}
              variant={variant}
              onPress={() => closeAndCall(onPress)}
            />
          ))}
          {cancelLabel && <Button label={cancelLabel} variant="secondary" onPress={cancelDialog} />}
        </ScrollView>
      </View>
    </Animated.View>
  );
}

function createStyles({ colors }) {
  return {
    container: {
      ...StyleSheet.absoluteFill,
      alignItems: 'center',
      justifyContent: 'center',
      padding: SPACING.xl,
    },
    backdrop: {
      ...StyleSheet.absoluteFill,
      backgroundColor: colors.backdrop,
    },
    card: {
      width: '100%',
      maxWidth: 340,
      maxHeight: '90%',
      borderWidth: 1,
      borderColor: colors.divider,
      borderRadius: RADII.sheet,
      backgroundColor: colors.surface,
    },
    content: { gap: SPACING.sm, padding: SPACING.gutter },
    texts: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.md },
  };
}
