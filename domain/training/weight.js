import { POUNDS_PER_KILOGRAM } from '../../constants/training';

// Covers the error of a weight that was converted and rounded to 0.1 kg, also in an estimated 1RM.
const WEIGHT_TOLERANCE_LB = 0.2;

export function convertWeight(weight, fromUnit, toUnit) {
  if (fromUnit === toUnit) return weight;
  return toUnit === 'lb' ? weight * POUNDS_PER_KILOGRAM : weight / POUNDS_PER_KILOGRAM;
}

export function getWeightInPounds({ weight, unit }) {
  return convertWeight(weight, unit, 'lb');
}

/** Returns the weight of `set` in `displayUnit`: as entered, or converted and rounded to 0.1. */
export function getDisplayWeight({ weight, unit }, displayUnit) {
  if (unit === displayUnit) return weight;
  return Math.round(convertWeight(weight, unit, displayUnit) * 10) / 10;
}

/** Compares two weights in pounds, ignoring a difference that unit conversion can cause. */
export function isHeavier(weightLb, otherWeightLb) {
  return weightLb - otherWeightLb > WEIGHT_TOLERANCE_LB;
}
