import { EQUIPMENT_TYPES } from '../../constants/training';
import { createPhraseTable, listPhraseEntries, matchPhrase } from '../../utils/phraseTable';
import { normalizeName } from './normalizeName';
import { UNTRACKED_EQUIPMENT, UNTRACKED_MOVEMENTS } from './untrackedNames';

function createKindTable(namesByKind) {
  return createPhraseTable(
    listPhraseEntries(namesByKind).map(([name, kind]) => [normalizeName(name).join(' '), kind]),
  );
}

const EQUIPMENT_TABLE = createKindTable(UNTRACKED_EQUIPMENT);
const MOVEMENT_TABLE = createKindTable(UNTRACKED_MOVEMENTS);
// "Walking lunge" and "farmer's walk" contain a cardio word but are strength exercises.
const STRENGTH_WORDS = new Set(['lunge', 'farmer', 'carry', 'squat', 'press', 'curl', 'crunch']);

function listKinds(table, nameWords) {
  return nameWords.flatMap((_, index) => matchPhrase(table, nameWords, index)?.value ?? []);
}

/** `findUntrackedKind` for canonical words. */
export function findUntrackedKindOfWords(nameWords) {
  const hasFreeWeight = nameWords.some((word) => EQUIPMENT_TYPES.includes(word));
  const movementKinds = hasFreeWeight ? [] : listKinds(MOVEMENT_TABLE, nameWords);
  if (movementKinds.includes('cardio') && !nameWords.some((word) => STRENGTH_WORDS.has(word))) {
    return 'cardio';
  }
  const kinds = [...listKinds(EQUIPMENT_TABLE, nameWords), ...movementKinds];
  return kinds.find((kind) => kind !== 'cardio') ?? null;
}

/**
 * Returns why `name` is not a barbell or dumbbell exercise: `cardio`, `machine`, `cable`,
 * `bodyweight` or `otherEquipment`. Returns null if nothing in `name` excludes free weights.
 * Look the name up in the exercise index first: a custom exercise can have any name.
 */
export function findUntrackedKind(name) {
  return findUntrackedKindOfWords(normalizeName(name));
}
