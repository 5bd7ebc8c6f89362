import { MUSCLE_GROUPS } from '../../constants/training';
import { normalizeName } from '../exercise/normalizeName';
import { toLookupKey } from './toLookupKey';

// The first rule that matches decides, so specific words precede general ones such as "press".
const KEYWORD_RULES = [
  ['calves', /\b(calf|heel|tibialis|mollet)\b/],
  ['hamstrings', /\b(hamstring|romanian|rdl|stiff|good morning|leg curl)\b/],
  ['glutes', /\b(glute|hip|thrust|bridge|sumo|swing)\b/],
  ['quads', /\b(squat|lunge|stepup|quad|leg|kniebeuge)\b/],
  ['biceps', /\b(curl|bicep|zottman|forearm|wrist)\b/],
  ['triceps', /\b(tricep|skull\w*|kickback|close grip|tate|dip)\b/],
  ['core', /\b(ab|core|crunch|situp|twist|oblique|bend|rollout|rotation|carry|farmer)\b/],
  ['shoulders', /\b(shoulder|delt|overhead|military|ohp|raise|lateral|upright|jerk|rear)\b/],
  ['back', /\b(row|deadlift|pull\w*|shrug|lat|back|clean|snatch)\b/],
  ['chest', /\b(bench|chest|fly|pec|incline|decline|floor|squeeze)\b/],
  ['shoulders', /\bpress\b/],
  ['triceps', /\bextension\b/],
];

/** Returns the muscle group that the file's `category` or else `name` suggests, or null. */
export function guessMuscleGroup(name, category) {
  const categoryKey = toLookupKey(category);
  if (MUSCLE_GROUPS.includes(categoryKey)) return categoryKey;
  const text = normalizeName(`${name} ${category}`).join(' ');
  return KEYWORD_RULES.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}
