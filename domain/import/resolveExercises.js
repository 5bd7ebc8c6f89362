import { indexById } from '../../utils/collections';
import { createExerciseNamer } from './createExerciseNamer';
import { guessMuscleGroup } from './guessMuscleGroup';
import { deriveExerciseId } from './importIds';
import { interpretName } from './interpretName';
import { matchExercises, matchExercisesVerbatim } from './matchExercises';

const DEFAULT_EQUIPMENT = 'barbell';
const DEFAULT_MUSCLE_GROUP = 'back';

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
    ...(isVerbatim && { baseName: source.name }),
    derivedId: deriveExerciseId(source.key),
  }));
  const matches = (isVerbatim ? matchExercisesVerbatim : matchExercises)(sources, exercises);
  const chooseName = createExerciseNamer(sources, exercises);

  function resolveAsNew(source, equipment, chosenMuscleGroup) {
    const muscleGroup = chosenMuscleGroup ?? guessMuscleGroup(source.words, source.category);
    const exercise = {
      id: source.derivedId,
      name: chooseName(source),
      muscleGroup: muscleGroup ?? DEFAULT_MUSCLE_GROUP,
      equipment,
      aliases: [],
      isCustom: true,
      updatedAt: 0,
      deleted: false,
    };
    return { status: 'new', exercise, needsReview: muscleGroup === null };
  }

  function resolveByName(source) {
    const match = matches.get(source.key);
    if (match?.isVariation) {
      return resolveAsNew(source, match.exercise.equipment, match.exercise.muscleGroup);
    }
    if (match) return { status: 'matched', exercise: match.exercise };

    const equipment = source.statedEquipment ?? source.impliedEquipment;
    if (isVerbatim) return resolveAsNew(source, equipment ?? DEFAULT_EQUIPMENT);
    if (source.untrackedKind) return { status: 'skipped', reason: source.untrackedKind };
    if (!equipment) return { status: 'skipped', reason: 'unknownEquipment' };
    return resolveAsNew(source, equipment);
  }

  function resolveSource(source) {
    const choice = exerciseChoices.get(source.key) ?? {};
    if (choice.isExcluded) return { status: 'skipped', reason: 'excluded' };
    const chosenExercise = exercisesById.get(choice.exerciseId);
    if (chosenExercise?.deleted === false) return { status: 'mapped', exercise: chosenExercise };
    const earlierImport = exercisesById.get(source.derivedId);
    if (earlierImport?.deleted === false) return { status: 'matched', exercise: earlierImport };
    if (choice.equipment) return resolveAsNew(source, choice.equipment, choice.muscleGroup);
    return resolveByName(source);
  }

  return new Map(
    sources.map((source) => {
      const { key, name, derivedId, statedEquipment } = source;
      // "Lunge" with no weight is bodyweight work; "Lunge (Dumbbell)" with 0 is what was logged.
      const allowsZeroWeight = isVerbatim || statedEquipment !== null;
      const resolution = resolveSource(source);
      return [key, { key, name, derivedId, allowsZeroWeight, setCount: 0, ...resolution }];
    }),
  );
}
