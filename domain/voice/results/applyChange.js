import { convertWeight } from '../../training/weight';

/** Returns the reps or weight of `set` after the relative change `number`, as in "up 5 kilos". */
export function applyChange(set, { role, value, unit, direction }) {
  const change = role === 'weight' ? convertWeight(value, unit ?? set.unit, set.unit) : value;
  return Math.round((set[role] + direction * change) * 100) / 100;
}
