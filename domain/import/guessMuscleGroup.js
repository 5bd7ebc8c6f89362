import { MUSCLE_GROUPS } from '../../constants/training';
import { normalizeName } from '../exercise/normalizeName';
import { toLookupKey } from './nameKeys';

// The first rule that matches decides, so specific words precede general ones such as "press".
const KEYWORD_RULES = [
  ['calves', /\b(calf|heel|tibialis)\b/],
  ['hamstrings', /\b(hamstring|romanian|rdl|stiff|good morning|leg curl)\b/],
  ['glutes', /\b(glute|hip|thrust|bridge|sumo|swing|frog)\b/],
  ['quads', /\b(squat|lunge|stepup|quad|leg)\b/],
  ['biceps', /\b(curl|bicep|zottman|forearm|wrist)\b/],
  ['triceps', /\b(tricep|skull\w*|kickback|close grip|french|jm|tate|dip)\b/],
  ['core', /\b(ab|core|crunch|situp|twist|oblique|bend|rollout|rotation|180|carry|farmer)\b/],
  [
    'shoulders',
    /\b(shoulder|delt|overhead|military|ohp|raise|lateral|upright|jerk|rear|reverse fly)\b/,
  ],
  ['back', /\b(row\w*|deadlift|pull\w*|shrug|lat|back|clean|snatch)\b/],
  ['chest', /\b(bench|chest|fly|pec|incline|decline|floor|squeeze|hex press)\b/],
  ['shoulders', /\bpress\b/],
  ['triceps', /\bextension\b/],
];

/** Returns the muscle group that the file's `category` or else `nameWords` suggest, or null. */
export function guessMuscleGroup(nameWords, category) {
  const categoryKey = toLookupKey(category);
  if (MUSCLE_GROUPS.includes(categoryKey)) return categoryKey;
  const text = [...nameWords, ...normalizeName(category)].join(' ');
  return KEYWORD_RULES.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}
