import { StyleSheet, TextInput, View } from 'react-native';

import { RADII, SPACING } from '../../constants/tokens';
import { useStyles, useTheme } from '../../context/ThemeContext';
import { SIGN_IN_CODE_LENGTH } from '../../domain/sync/credentials';
import { FieldError } from '../ui/FieldError';
import { Text } from '../ui/Text';

const DIGIT_INDEXES = [...Array(SIGN_IN_CODE_LENGTH).keys()];

/** One invisible input over a cell per digit, so that pasting and autofill still work. */
export function CodeField({ value, onChangeText, error }) {
  const styles = useStyles(createStyles);
  const { isDark } = useTheme();

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {DIGIT_INDEXES.map((index) => (
            <View
              key={index}
              style={[styles.cell, index === value.length && styles.next, error && styles.invalid]}
            >
              <Text variant="title" isTabular maxFontSizeMultiplier={1.4}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={`${SIGN_IN_CODE_LENGTH}-digit code`}
          value={value}
          onChangeText={onChangeText}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          autoFocus
          caretHidden
          style={styles.input}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

function createStyles({ colors }) {
  return {
    field: { gap: SPACING.sm, paddingBottom: SPACING.xs },
    cells: { flexDirection: 'row', gap: SPACING.sm },
    cell: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: 60,
      borderWidth: 1.5,
      borderColor: colors.control,
      borderRadius: RADII.tile,
      backgroundColor: colors.control,
    },
    next: { borderColor: colors.accent },
    invalid: { borderColor: colors.danger },
    // iOS sends no touches to a view whose opacity is 0.01 or less.
    input: { ...StyleSheet.absoluteFill, color: 'transparent', opacity: 0.02 },
  };
}
