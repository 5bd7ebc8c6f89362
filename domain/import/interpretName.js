import { EQUIPMENT_TYPES } from '../../constants/training';
import { findUntrackedKind } from '../exercise/findUntrackedKind';
import { normalizeName } from '../exercise/normalizeName';
import { translateName } from './translateName';

const SUFFIX = /^(.+?)\s*[(（]([^()（）]+)[)）]$/;
const SPECIALTY_BAR = /\b((trap|hex|t|safety|swiss|low|high) bar|ez|landmine|ssb)\b/;

// Lifts whose variations, such as "Tempo Squat", use one kind of equipment. The first match decides,
// and null marks the words of a variation that is as often done with a machine or no weight.
const IMPLIED_EQUIPMENT_RULES = [
  ['dumbbell', /\b(hammer curl|arnold|concentration|goblet|zottman)\b/],
  [null, /\b(single|one|split|sissy|wall|cossack|lateral|side|frog|jump\w*|ball)\b/],
  [null, /\b(v|super|leverage|hammer|curl|row|fly|raise|stepup|ab)\b/],
  ['barbell', /\b(squat|deadlift|rdl|snatch|clean|jerk|good morning|ohp|military)\b/],
  ['barbell', /\b(bench|overhead|push|floor) press\b|\bbench$/],
];

function findSuffixEquipment(suffix) {
  const text = normalizeName(translateName(suffix)).join(' ');
  return EQUIPMENT_TYPES.find((type) => type === text);
}

/**
 * Reads an exercise name from another app. Returns `baseName` (without the equipment suffix), the
 * canonical English `words`, and `statedEquipment`, `impliedEquipment` and `untrackedKind`, each
 * null if the name does not tell.
 */
export function interpretName(name) {
  const [, textBeforeSuffix, suffix = ''] = SUFFIX.exec(name) ?? [];
  const suffixEquipment = findSuffixEquipment(suffix);
  const englishName = translateName(name);
  const words = normalizeName(englishName);
  const text = words.join(' ');
  const freeWeight = suffixEquipment ?? words.find((word) => EQUIPMENT_TYPES.includes(word));
  const kind = findUntrackedKind(englishName);
  // A band or a plate added to a barbell lift leaves it one; a Smith machine or a cable does not.
  const isTracked = freeWeight && kind !== 'machine' && kind !== 'cable';

  return {
    baseName: suffixEquipment ? textBeforeSuffix : name,
    words,
    statedEquipment: freeWeight ?? (SPECIALTY_BAR.test(text) ? 'barbell' : null),
    impliedEquipment: IMPLIED_EQUIPMENT_RULES.find(([, lifts]) => lifts.test(text))?.[0] ?? null,
    untrackedKind: isTracked ? null : kind,
  };
}
