import { groupBy } from '../../utils/collections';
import { createExerciseIndex } from '../exercise/createExerciseIndex';
import { getNameKey, normalizeName } from '../exercise/normalizeName';
import { toIndexKey, toSourceKey } from './nameKeys';

// Catalog names and aliases that, written without equipment, are as often a machine or a cable.
const AMBIGUOUS_NAME_KEYS = new Set(
  [
    'fly',
    'chest fly',
    'pec fly',
    'incline chest fly',
    'incline chest press',
    'decline press',
    'decline chest press',
    'hammer incline press',
    'reverse fly',
    'rear delts',
    'rear delt fly',
    'rear delt reverse fly',
    'biceps',
    'triceps extension',
    'triceps press',
    'kickback',
    'calf raise',
    'seated calf raise',
    'standing calf raise',
  ].map(toIndexKey),
);

// Words that an alias may add for speech, and that a log uses to keep two lifts apart.
const VARIATION_WORDS = new Set(
  'seated walking alternating one single kroc power landmine block extension french'.split(' '),
);

/** A deleted built-in exercise keeps its history, so an import adds to it if nothing else matches. */
export function listMatchable(exercises) {
  return [
    ...exercises.filter(({ deleted }) => !deleted),
    ...exercises.filter(({ deleted, isCustom }) => deleted && !isCustom),
  ];
}

function hasNameKey({ name, aliases }, key) {
  return [name, ...aliases].some((text) => toIndexKey(text) === key);
}

/** "Squat" is a barbell lift, but "Curl" or "Chest Fly" alone does not say what was lifted. */
function matchWithoutEquipment(key, candidates) {
  const builtIns = candidates.filter(({ isCustom }) => !isCustom);
  if (builtIns.length === 0 || AMBIGUOUS_NAME_KEYS.has(key)) return null;
  const [first] = builtIns;
  const isEvident =
    toIndexKey(first.name) === key ||
    builtIns.every(({ equipment }) => equipment === first.equipment);
  return isEvident ? first : null;
}

function matchSource({ name, words, statedEquipment, untrackedKind }, index) {
  const namedExercise = index.findExercise(name);
  if (namedExercise?.isCustom && hasNameKey(namedExercise, toIndexKey(name))) return namedExercise;
  if (untrackedKind) return null;
  const candidates = index.findCandidates(words);
  if (statedEquipment) return candidates[0] ?? null;
  return matchWithoutEquipment(getNameKey(words), candidates);
}

function getVariationKey({ source, exercise }) {
  const exerciseWords = normalizeName(exercise.name);
  const addedWords = source.words.filter((word) => !exerciseWords.includes(word));
  return getNameKey(addedWords.filter((word) => VARIATION_WORDS.has(word)));
}

/**
 * Matches the results of `interpretName` to `exercises`. Returns a map from the key of each matched
 * source to `{ exercise, isVariation }`. `isVariation` marks a name such as "Walking Lunge" in a
 * file that also has "Lunge": the two are one exercise in the catalog, but two to this lifter.
 */
export function matchExercises(sources, exercises) {
  const index = createExerciseIndex(listMatchable(exercises));
  const matches = sources
    .map((source) => ({ source, exercise: matchSource(source, index) }))
    .filter(({ exercise }) => exercise);
  const matchesByExercise = groupBy(matches, ({ exercise }) => exercise);

  return new Map(
    matches.map((match) => {
      const { source, exercise } = match;
      const variationKey = getVariationKey(match);
      const isVariation =
        variationKey !== '' &&
        matchesByExercise.get(exercise).some((other) => getVariationKey(other) !== variationKey);
      return [source.key, { exercise, isVariation }];
    }),
  );
}

/** `matchExercises` for Repcall's own export, whose names are neither aliases nor translations. */
export function matchExercisesVerbatim(sources, exercises) {
  const exercisesByKey = groupBy(listMatchable(exercises), ({ name }) => toSourceKey(name));
  return new Map(
    sources
      .filter(({ key }) => exercisesByKey.has(key))
      .map(({ key }) => [key, { exercise: exercisesByKey.get(key)[0], isVariation: false }]),
  );
}
