// A group is the numbers of one entry, by role: `{ setCount, reps, weight }`, each optional.

export const ROLES = ['setCount', 'reps', 'weight'];

/** Returns the numbers of `group` in spoken order. */
export function listGroupNumbers(group) {
  return ROLES.map((role) => group[role])
    .filter(Boolean)
    .sort((a, b) => a.position - b.position);
}

export function isPartial(group) {
  return !group.reps || !group.weight;
}

/** Returns the role in `valuesByRole` whose value is nearest to `value`, by ratio. */
export function findNearestRole(value, valuesByRole) {
  const getDistance = (role) => Math.abs(Math.log((value + 1) / (valuesByRole[role] + 1)));
  const roles = Object.keys(valuesByRole).filter((role) => Number.isFinite(valuesByRole[role]));
  return roles.sort((a, b) => getDistance(a) - getDistance(b))[0];
}
