import { View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/tokens';
import { useServices } from '../../context/ServicesContext';
import { useStyles } from '../../context/ThemeContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

/** `options` is `[{ value, label }]`. `label` is the accessible name of the group. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles(createStyles);
  const { haptics } = useServices();

  function selectOption(option) {
    if (option.value === value) return;
    haptics.playSelection();
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectOption(option)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="caption"
                weight="semibold"
                color={isSelected ? 'text' : 'muted'}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

function createStyles({ colors, shadows }) {
  return {
    track: { flexDirection: 'row', borderRadius: RADII.tile, backgroundColor: colors.control },
    target: { flex: 1, minHeight: SIZES.touchTarget, padding: TRACK_PADDING },
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      padding: SPACING.xs,
      borderRadius: RADII.tile - TRACK_PADDING,
    },
    selected: { backgroundColor: colors.controlRaised, boxShadow: shadows.card },
  };
}
