import { View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/tokens';
import { useServices } from '../../context/ServicesContext';
import { useStyles } from '../../context/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Passing `isSelected` makes the chip a radio option. Without `onPress` it is a static label. */
export function Chip({ label, icon, trailingIcon, isSelected, onPress, ...props }) {
  const styles = useStyles(createStyles);
  const { haptics } = useServices();
  const color = isSelected ? 'onAccent' : 'text';
  const isOption = isSelected !== undefined;

  const chip = (
    <View style={[styles.chip, isSelected && styles.selected]}>
      {icon && <Icon name={icon} size={16} color={isSelected ? 'onAccent' : 'accent'} />}
      <Text
        variant="caption"
        weight="semibold"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </View>
  );
  if (!onPress) return <View style={styles.target}>{chip}</View>;

  function handlePress() {
    if (isOption) haptics.playSelection();
    onPress();
  }

  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      style={styles.target}
      {...props}
    >
      {chip}
    </Touchable>
  );
}

function createStyles({ colors }) {
  return {
    target: { minHeight: SIZES.touchTarget, maxWidth: 260, justifyContent: 'center' },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minWidth: SIZES.touchTarget,
      minHeight: 36,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.xs,
      borderRadius: RADII.full,
      backgroundColor: colors.control,
    },
    selected: { backgroundColor: colors.accent },
    label: { flexShrink: 1 },
  };
}
