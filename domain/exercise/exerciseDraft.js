// A draft is `{ id?, name, muscleGroup, equipment, aliases }`, as the exercise form holds it.
import { MAX_ALIAS_COUNT, MAX_NAME_LENGTH } from '../../constants/limits';
import { EQUIPMENT_TYPES, MUSCLE_GROUPS } from '../../constants/training';
import { getNameKey, normalizeName } from './normalizeName';

const toNameKey = (name) => getNameKey(normalizeName(name));

/** Trims `name`, collapses its white space and limits its length. */
export function cleanName(name) {
  return name.trim().replace(/\s+/g, ' ').slice(0, MAX_NAME_LENGTH);
}

/** Returns the exercise whose name sounds the same as `name`, or null. */
export function findExerciseByName(exercises, name) {
  const nameKey = toNameKey(name);
  return exercises.find((exercise) => toNameKey(exercise.name) === nameKey) ?? null;
}

/** Returns `aliases` with `alias` at the end, unless it is blank or already there. */
export function appendAlias(aliases, alias) {
  const aliasKey = toNameKey(alias);
  const isNew = aliasKey !== '' && !aliases.some((existing) => toNameKey(existing) === aliasKey);
  return isNew ? [...aliases, cleanName(alias)] : aliases;
}

function findNameError(name, storedExercise, otherExercises) {
  if (name.trim() === '') return 'Give the exercise a name.';
  if (name === storedExercise?.name) return null;
  if (toNameKey(name) === '') return 'Use a name that you can say out loud.';
  const duplicate = findExerciseByName(otherExercises, name);
  return duplicate && `You already have ${duplicate.name}.`;
}

function findAliasError(aliases, storedExercise, otherExercises) {
  if (aliases.length > MAX_ALIAS_COUNT) return `Keep it to ${MAX_ALIAS_COUNT} spoken names.`;
  const duplicate = aliases
    .filter((alias) => !storedExercise?.aliases.includes(alias))
    .map((alias) => findExerciseByName(otherExercises, alias))
    .find(Boolean);
  return duplicate ? `${duplicate.name} is already an exercise of its own.` : null;
}

/** Returns the lifter's message for each invalid field of `draft`; the object is empty if none is. */
export function findDraftErrors(draft, exercises) {
  const storedExercise = exercises.find(({ id }) => id === draft.id);
  const otherExercises = exercises.filter((exercise) => exercise !== storedExercise);
  const errors = {
    name: findNameError(draft.name, storedExercise, otherExercises),
    muscleGroup: MUSCLE_GROUPS.includes(draft.muscleGroup) ? null : 'Pick the main muscle group.',
    equipment: EQUIPMENT_TYPES.includes(draft.equipment) ? null : 'Pick barbell or dumbbell.',
    aliases: findAliasError(draft.aliases, storedExercise, otherExercises),
  };
  return Object.fromEntries(Object.entries(errors).filter(([, message]) => message));
}
