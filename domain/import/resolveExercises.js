import { MAX_NAME_LENGTH } from '../../constants/limits';
import { groupBy, indexById } from '../../utils/collections';
import { capitalize } from '../../utils/formatText';
import { createExerciseIndex } from '../exercise/createExerciseIndex';
import { findUntrackedKind } from '../exercise/findUntrackedKind';
import { getNameKey, normalizeName } from '../exercise/normalizeName';
import { guessMuscleGroup } from './guessMuscleGroup';
import { deriveExerciseId } from './importIds';
import { interpretName } from './interpretName';
import { truncateText } from './truncateText';

const DEFAULT_EQUIPMENT = 'barbell';
const DEFAULT_MUSCLE_GROUP = 'back';

function getKey(name) {
  return getNameKey(normalizeName(name));
}

// Catalog aliases that other apps use, without a suffix, for a machine or a cable exercise.
const MACHINE_NAME_KEYS = new Set(
  [
    'chest fly',
    'pec fly',
    'chest press',
    'incline chest press',
    'decline chest press',
    'reverse fly',
    'triceps extension',
    'triceps press',
    'seated calf raise',
    'standing calf raise',
  ].map(getKey),
);

/** "Squat" is a barbell lift, but "Curl" or "Chest Press" alone does not say what was lifted. */
function impliesEquipment(name, matches) {
  const key = getKey(name);
  if (matches.length === 0 || MACHINE_NAME_KEYS.has(key)) return false;
  const [{ name: firstName, equipment }] = matches;
  return getKey(firstName) === key || matches.every((match) => match.equipment === equipment);
}

function createMatcher(exercises, isVerbatim) {
  const candidates = [
    ...exercises.filter((exercise) => !exercise.deleted),
    ...exercises.filter((exercise) => exercise.deleted && !exercise.isCustom),
  ];
  if (isVerbatim) {
    const exercisesByKey = groupBy(candidates, (exercise) => toSourceKey(exercise.name));
    return ({ key }) => exercisesByKey.get(key)?.[0];
  }
  const { findExercise, findCandidates } = createExerciseIndex(candidates);
  return ({ name, englishName, equipment, untrackedKind }) => {
    const ownExercise = findExercise(name);
    if (ownExercise?.isCustom) return ownExercise;
    if (untrackedKind) return null;
    const matches = findCandidates(normalizeName(englishName));
    return equipment || impliesEquipment(englishName, matches) ? matches[0] : null;
  };
}

/**
 * Returns a function that names each new exercise. It drops the equipment suffix only where the
 * short name can mean nothing else, in the catalog or in this file.
 */
function createNamer(sources, exercises) {
  const takenNames = new Set(
    exercises.filter(({ deleted }) => !deleted).map(({ name }) => toSourceKey(name)),
  );
  const catalogKeys = new Set(
    exercises
      .filter(({ deleted, isCustom }) => !deleted || !isCustom)
      .flatMap(({ name, aliases }) => [name, ...aliases].map(getKey)),
  );
  const sourcesByKey = groupBy(sources, ({ baseName }) => getKey(baseName));

  return ({ name, baseName, equipment }) => {
    const key = getKey(baseName);
    const isAmbiguous =
      baseName !== name &&
      (catalogKeys.has(key) || sourcesByKey.get(key).length > 1 || findUntrackedKind(baseName));
    const prefix = isAmbiguous ? `${capitalize(equipment)} ` : '';
    let uniqueName = truncateText(prefix + baseName, MAX_NAME_LENGTH);
    for (let count = 2; takenNames.has(toSourceKey(uniqueName)); count += 1) {
      uniqueName = `${truncateText(prefix + baseName, MAX_NAME_LENGTH - 6)} ${count}`;
    }
    takenNames.add(toSourceKey(uniqueName));
    return uniqueName;
  };
}

/** Returns the key under which the spellings of one name in a file are one exercise. */
export function toSourceKey(name) {
  return name.normalize('NFC').toLowerCase().replace(/\s+/g, ' ').trim();
}

/**
 * Decides what each exercise name of a file means. Returns a map from its key to a resolution with
 * a `status`: `matched` or `mapped` (to an existing `exercise`), `new`, or `skipped` for a `reason`.
 * A value of `exerciseChoices` is `{ exerciseId }`, `{ equipment, muscleGroup }` or `{ isExcluded }`.
 */
export function resolveExercises(sourceExercises, { exercises, exerciseChoices, isVerbatim }) {
  const exercisesById = indexById(exercises);
  const sources = sourceExercises.map((source) => ({
    ...source,
    ...interpretName(source.name),
    ...(isVerbatim && { baseName: source.name, untrackedKind: null }),
  }));
  const matchExercise = createMatcher(exercises, isVerbatim);
  const chooseName = createNamer(sources, exercises);

  function resolve(source, derivedId) {
    const choice = exerciseChoices.get(source.key) ?? {};
    if (choice.isExcluded) return { status: 'skipped', reason: 'excluded' };
    const chosenExercise = exercisesById.get(choice.exerciseId);
    if (chosenExercise?.deleted === false) return { status: 'mapped', exercise: chosenExercise };

    const earlierImport = exercisesById.get(derivedId);
    if (earlierImport && !earlierImport.deleted)
      return { status: 'matched', exercise: earlierImport };
    const match = choice.equipment ? null : matchExercise(source);
    if (match) return { status: 'matched', exercise: match };

    if (!choice.equipment && !isVerbatim && (source.untrackedKind || !source.equipment)) {
      return { status: 'skipped', reason: source.untrackedKind ?? 'unknownEquipment' };
    }
    const muscleGroup = choice.muscleGroup ?? guessMuscleGroup(source.englishName, source.category);
    const exercise = {
      id: derivedId,
      name: chooseName(source),
      muscleGroup: muscleGroup ?? DEFAULT_MUSCLE_GROUP,
      equipment: choice.equipment ?? source.equipment ?? DEFAULT_EQUIPMENT,
      aliases: [],
      isCustom: true,
      updatedAt: 0,
      deleted: false,
    };
    return { status: 'new', exercise, needsReview: muscleGroup === null };
  }

  return new Map(
    sources.map((source) => {
      const { key, name, equipment } = source;
      const derivedId = deriveExerciseId(key);
      // "Lunge" with no weight is bodyweight work; "Lunge (Dumbbell)" with 0 is what was logged.
      const allowsZeroWeight = isVerbatim || equipment !== null;
      const resolution = resolve(source, derivedId);
      return [key, { key, name, derivedId, allowsZeroWeight, setCount: 0, ...resolution }];
    }),
  );
}
