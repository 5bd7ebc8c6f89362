import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { FONTS, RADII, SPACING, TYPOGRAPHY } from '../../constants/tokens';
import { useStyles } from '../../context/ThemeContext';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Text } from './Text';
import { useInputColorProps } from './useInputColorProps';

const MULTILINE_LINE_COUNT = 5;

/** Other props, `ref` included, go to the TextInput. `trailing` renders inside the box. */
export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon,
  trailing,
  onFocus,
  onBlur,
  style,
  ...props
}) {
  const styles = useStyles(createStyles);
  const colorProps = useInputColorProps();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="caption" weight="semibold" color="muted" style={styles.note}>
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        {icon && <Icon name={icon} size={18} color="muted" style={styles.icon} />}
        <TextInput
          aria-label={label}
          {...colorProps}
          maxFontSizeMultiplier={1.6}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, props.multiline && styles.multiline]}
          {...props}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {Boolean(hint) && !error && (
        <Text variant="footnote" color="muted" style={styles.note}>
          {hint}
        </Text>
      )}
    </View>
  );
}

function createStyles({ colors }) {
  return {
    field: { gap: 6 },
    note: { paddingHorizontal: SPACING.xs },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1.5,
      borderColor: colors.divider,
      borderRadius: RADII.tile,
      backgroundColor: colors.control,
    },
    focused: { borderColor: colors.accent },
    invalid: { borderColor: colors.danger },
    icon: { marginLeft: SPACING.md, marginRight: -SPACING.xs },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 46,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      color: colors.text,
      fontFamily: FONTS.regular,
      fontSize: TYPOGRAPHY.headline.fontSize,
      // The border of the box shows the focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: {
      minHeight: MULTILINE_LINE_COUNT * TYPOGRAPHY.headline.lineHeight + 2 * SPACING.md,
      paddingVertical: SPACING.md,
      lineHeight: TYPOGRAPHY.headline.lineHeight,
      textAlignVertical: 'top',
    },
  };
}
