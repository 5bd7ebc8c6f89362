import { View } from 'react-native';

import { PLAN_LABELS, PLANS } from '../../constants/premium';
import { RADII, SIZES, SPACING } from '../../constants/tokens';
import { useServices } from '../../context/ServicesContext';
import { useStyles } from '../../context/ThemeContext';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { formatPlanPrice } from './formatPlanPrice';

function PlanOption({ offer, isSelected, disabled, onSelect }) {
  const styles = useStyles(createStyles);
  const { name, period } = PLAN_LABELS[offer.plan];
  const saving = offer.savingPercent && `Save ${offer.savingPercent}%`;

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      aria-label={[name, `${offer.displayPrice} a ${period}`, saving].filter(Boolean).join(', ')}
      isPadded={false}
      disabled={disabled}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={22}
        color={isSelected ? 'accent' : 'muted'}
      />
      <View style={styles.name}>
        <Text variant="headline">{name}</Text>
        {saving && <Pill label={saving} />}
      </View>
      <Text variant="headline" weight="bold" align="right" style={styles.price}>
        {formatPlanPrice(offer)}
      </Text>
    </Card>
  );
}

/** While `offers` is null, skeleton rows reserve the space of the loaded list. */
export function PlanPicker({ offers, selectedPlan, disabled, onChange }) {
  const styles = useStyles(createStyles);
  const { haptics } = useServices();

  function selectPlan(plan) {
    haptics.playSelection();
    onChange(plan);
  }

  if (!offers) {
    return (
      <View aria-hidden style={styles.list}>
        {PLANS.map(({ plan }) => (
          <Card key={plan} isPadded={false} style={styles.option}>
            <Icon name="ellipse-outline" size={22} color="divider" />
            <Text variant="headline" color="muted" style={styles.name}>
              {PLAN_LABELS[plan].name}
            </Text>
            <View style={styles.priceSkeleton} />
          </Card>
        ))}
      </View>
    );
  }

  return (
    <View role="radiogroup" aria-label="Plan" style={styles.list}>
      {offers.map((offer) => (
        <PlanOption
          key={offer.plan}
          offer={offer}
          isSelected={offer.plan === selectedPlan}
          disabled={disabled && offer.plan !== selectedPlan}
          onSelect={() => selectPlan(offer.plan)}
        />
      ))}
    </View>
  );
}

function createStyles({ colors }) {
  return {
    list: { gap: SPACING.sm },
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      minHeight: SIZES.button,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
      borderWidth: 2,
      borderColor: colors.surface,
    },
    selected: { borderColor: colors.accent },
    name: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: SPACING.sm,
      rowGap: SPACING.xxs,
    },
    price: { maxWidth: '55%' },
    priceSkeleton: {
      width: 104,
      height: SPACING.lg,
      borderRadius: RADII.small,
      backgroundColor: colors.control,
    },
  };
}
