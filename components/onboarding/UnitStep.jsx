import { Image, View } from 'react-native';

import appIcon from '../../assets/icon-small.png';
import { RADII, SPACING } from '../../constants/tokens';
import { UNITS } from '../../constants/training';
import { useServices } from '../../context/ServicesContext';
import { useStyles } from '../../context/ThemeContext';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const UNIT_NAMES = { lb: 'Pounds', kg: 'Kilograms' };

function UnitOption({ unit, isSelected, onSelect }) {
  const styles = useStyles(createStyles);
  const { haptics } = useServices();

  function selectUnit() {
    haptics.playSelection();
    onSelect(unit);
  }

  return (
    <Card
      role="radio"
      aria-label={`${UNIT_NAMES[unit]} (${unit})`}
      aria-checked={isSelected}
      onPress={selectUnit}
      style={[styles.option, isSelected && styles.selected]}
    >
      <View style={styles.optionHeader}>
        <Text variant="largeTitle">{unit}</Text>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'accent' : 'muted'}
        />
      </View>
      <Text color="muted" weight="medium">
        {UNIT_NAMES[unit]}
      </Text>
    </Card>
  );
}

export function UnitStep({ unit: selectedUnit, onChange }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.step}>
      <Image aria-hidden source={appIcon} style={styles.appIcon} />
      <View style={styles.texts}>
        <Text variant="overline" color="accent">
          Welcome to Repcall
        </Text>
        <Text role="heading" variant="largeTitle">
          What’s on your plates?
        </Text>
        <Text color="muted">
          Pick the unit you lift in. You can switch any time, and every set keeps its weight.
        </Text>
      </View>
      <View role="radiogroup" aria-label="Unit" style={styles.options}>
        {UNITS.map((unit) => (
          <UnitOption
            key={unit}
            unit={unit}
            isSelected={unit === selectedUnit}
            onSelect={onChange}
          />
        ))}
      </View>
    </View>
  );
}

function createStyles({ colors }) {
  return {
    step: { gap: SPACING.xl },
    appIcon: {
      width: 72,
      height: 72,
      borderWidth: 1,
      borderColor: colors.divider,
      borderRadius: RADII.card,
    },
    texts: { gap: SPACING.sm },
    options: { flexDirection: 'row', gap: SPACING.md },
    option: { flex: 1, gap: SPACING.xs, borderWidth: 2, borderColor: colors.surface },
    selected: { borderColor: colors.accent },
    optionHeader: { flexDirection: 'row', justifyContent: 'space-between' },
  };
}
