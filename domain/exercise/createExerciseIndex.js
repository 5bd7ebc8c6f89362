import { EQUIPMENT_TYPES } from '../../constants/training';
import { findUntrackedKindOfWords } from './findUntrackedKind';
import { getNameKey, normalizeName } from './normalizeName';

function isEquipmentWord(word) {
  return EQUIPMENT_TYPES.includes(word);
}

function getMovementKey(nameWords) {
  return getNameKey(nameWords.filter((word) => !isEquipmentWord(word)));
}

function addCandidate(candidatesByKey, key, exercise) {
  if (key === '') return;
  const candidates = candidatesByKey.get(key) ?? [];
  if (!candidates.includes(exercise)) candidatesByKey.set(key, [...candidates, exercise]);
}

/**
 * Indexes the names and aliases of `exercises`, deleted ones included. A lookup ignores case,
 * punctuation, plurals and word order, and never returns an exercise with other equipment than
 * the name states.
 */
export function createExerciseIndex(exercises) {
  const candidatesByNameKey = new Map();
  const candidatesByMovementKey = new Map();
  const names = [
    ...exercises.map((exercise) => ({ exercise, words: normalizeName(exercise.name) })),
    ...exercises.flatMap((exercise) =>
      exercise.aliases.map((alias) => ({ exercise, words: normalizeName(alias) })),
    ),
  ];
  for (const { exercise, words } of names) {
    addCandidate(candidatesByNameKey, getNameKey(words), exercise);
    addCandidate(candidatesByMovementKey, getMovementKey(words), exercise);
  }

  /** Returns the exercises that canonical `nameWords` can mean: by name first, then by alias. */
  function findCandidates(nameWords) {
    const exactCandidates = candidatesByNameKey.get(getNameKey(nameWords));
    if (exactCandidates) return exactCandidates;
    // "Chest press" is a machine, although "dumbbell chest press" is an alias.
    if (findUntrackedKindOfWords(nameWords)) return [];

    const candidates = candidatesByMovementKey.get(getMovementKey(nameWords)) ?? [];
    const equipment = nameWords.find(isEquipmentWord);
    return candidates.filter((exercise) => !equipment || exercise.equipment === equipment);
  }

  /** Returns the exercise for a written name such as "Bench Press (Dumbbell)", or null. */
  function findExercise(name) {
    return findCandidates(normalizeName(name))[0] ?? null;
  }

  return { names, findCandidates, findExercise };
}
