import { useState } from 'react';
import { AccessibilityInfo, TextInput, View } from 'react-native';

import { SIZES, SPACING, TYPOGRAPHY } from '../../constants/tokens';
import { useServices } from '../../context/ServicesContext';
import { useStyles } from '../../context/ThemeContext';
import { parseDecimal } from '../../utils/parseDecimal';
import { Card } from './Card';
import { FieldError } from './FieldError';
import { StepperButton } from './StepperButton';
import { Text } from './Text';
import { useInputColorProps } from './useInputColorProps';

// Longer numbers shrink to fit between the buttons on a narrow phone.
function getFontSize(text) {
  if (text.length <= 3) return TYPOGRAPHY.largeTitle.fontSize;
  return text.length <= 5 ? TYPOGRAPHY.title.fontSize : TYPOGRAPHY.heading.fontSize;
}

function addStep(value, delta, { min, max }) {
  if (value === null) return Math.max(min, delta);
  const sum = Math.round((value + delta) * 100) / 100;
  return Math.min(max, Math.max(min, sum));
}

/**
 * `value` is a number, or null while the field is blank or unreadable. The buttons stay within
 * `range` (`{ min, max }`); a typed value is passed on unclamped, for the caller to validate.
 */
export function Stepper({
  label,
  caption,
  unit,
  value,
  onChange,
  range,
  step = 1,
  isDecimal,
  error,
}) {
  const styles = useStyles(createStyles);
  const colorProps = useInputColorProps();
  const { haptics } = useServices();
  // Keeps partial input such as "62," on screen while the number is already reported.
  const [typedText, setTypedText] = useState(null);
  const [isFocused, setIsFocused] = useState(false);
  const text = typedText ?? String(value ?? '');
  const name = label.toLowerCase();

  function applyStep(delta) {
    const nextValue = addStep(value, delta, range);
    setTypedText(null);
    if (nextValue === value) return;
    haptics.playSelection();
    AccessibilityInfo.announceForAccessibility(String(nextValue));
    onChange(nextValue);
  }

  function changeText(nextText) {
    setTypedText(nextText);
    onChange(parseDecimal(nextText));
  }

  function endTyping() {
    setTypedText(null);
    setIsFocused(false);
  }

  return (
    <View style={styles.field}>
      <Card
        variant="inset"
        isPadded={false}
        style={[styles.row, isFocused && styles.focused, error && styles.invalid]}
      >
        <View style={styles.labels}>
          <Text variant="label" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
          {Boolean(caption) && (
            <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
              {caption}
            </Text>
          )}
        </View>
        <StepperButton icon="remove" label={`Decrease ${name}`} onStep={() => applyStep(-step)} />
        <View style={[styles.value, unit && styles.valueWithUnit]}>
          <TextInput
            aria-label={label}
            value={text}
            onChangeText={changeText}
            onFocus={() => setIsFocused(true)}
            onBlur={endTyping}
            inputMode={isDecimal ? 'decimal' : 'numeric'}
            returnKeyType="done"
            maxLength={7}
            maxFontSizeMultiplier={1}
            placeholder="–"
            {...colorProps}
            selectTextOnFocus
            style={[styles.input, { fontSize: getFontSize(text) }]}
          />
          {Boolean(unit) && (
            <Text variant="micro" color="muted" maxFontSizeMultiplier={1} style={styles.unit}>
              {unit}
            </Text>
          )}
        </View>
        <StepperButton icon="add" label={`Increase ${name}`} onStep={() => applyStep(step)} />
      </Card>
      <FieldError message={error} />
    </View>
  );
}

function createStyles({ colors }) {
  return {
    field: { gap: SPACING.xs },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: SPACING.sm,
      paddingLeft: SPACING.lg,
      borderWidth: 1,
      borderColor: colors.inset,
    },
    focused: { borderColor: colors.accent },
    invalid: { borderColor: colors.danger },
    labels: { flex: 1, paddingRight: SPACING.xs },
    value: { width: '32%', alignItems: 'center' },
    valueWithUnit: { top: -5 },
    unit: { position: 'absolute', bottom: -9, pointerEvents: 'none' },
    input: {
      width: '100%',
      height: SIZES.touchTarget,
      padding: 0,
      color: colors.text,
      fontFamily: TYPOGRAPHY.largeTitle.fontFamily,
      fontVariant: ['tabular-nums'],
      textAlign: 'center',
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  };
}
