import { formatNumber } from '../../utils/formatNumber';
import { convertWeight, getDisplayWeight } from './weight';

/** "225 lb" */
export function formatWeight(set, displayUnit) {
  return `${formatNumber(getDisplayWeight(set, displayUnit))} ${displayUnit}`;
}

/** "5 × 225 lb" */
export function formatSet(set, displayUnit) {
  return `${set.reps} × ${formatWeight(set, displayUnit)}`;
}

/** Converts a volume or an estimated 1RM to a whole number in `displayUnit`. */
export function getDisplayTotal(totalLb, displayUnit) {
  return Math.round(convertWeight(totalLb, 'lb', displayUnit));
}

/** "12,930 lb", for a volume or an estimated 1RM. */
export function formatTotal(totalLb, displayUnit) {
  return `${formatNumber(getDisplayTotal(totalLb, displayUnit))} ${displayUnit}`;
}

/** Returns by how much `record` beat the previous best in `displayUnit`, rounded to 0.1. */
export function getRecordGain(record, displayUnit) {
  return Math.round(convertWeight(record.gainLb, 'lb', displayUnit) * 10) / 10;
}
