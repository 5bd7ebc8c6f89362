import Fuse from 'fuse.js';

import { normalizeName, splitWords } from './normalizeName';

const FUSE_OPTIONS = {
  keys: ['name', 'aliases'],
  threshold: 0.3,
  ignoreLocation: true,
  shouldSort: false,
};

// Exercise records are immutable, so their words are computed once and not on each keystroke.
const searchWordsByExercise = new WeakMap();

function listSearchWords(text) {
  return [...splitWords(text), ...normalizeName(text)];
}

function getSearchWords(exercise) {
  if (!searchWordsByExercise.has(exercise)) {
    searchWordsByExercise.set(exercise, {
      nameWords: listSearchWords(exercise.name),
      otherTexts: [exercise.name, ...exercise.aliases].map((text) => [
        ...listSearchWords(text),
        exercise.equipment,
        exercise.muscleGroup,
      ]),
    });
  }
  return searchWordsByExercise.get(exercise);
}

function hasEveryPrefix(words, prefixes) {
  return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
}

/**
 * Returns the undeleted `exercises` that match a typed `query`: matches in the name first, then
 * matches in an alias, the equipment or the muscle group, each in the order given. If there are
 * none, returns names with a similar spelling. A blank `query` matches every exercise.
 */
export function searchExercises(exercises, query) {
  const visibleExercises = exercises.filter((exercise) => !exercise.deleted);
  const queryForms = [splitWords(query), normalizeName(query)].filter((words) => words.length > 0);
  if (queryForms.length === 0) return visibleExercises;

  const matchesQuery = (words) => queryForms.some((prefixes) => hasEveryPrefix(words, prefixes));
  const matches = new Set([
    ...visibleExercises.filter((exercise) => matchesQuery(getSearchWords(exercise).nameWords)),
    ...visibleExercises.filter((exercise) =>
      getSearchWords(exercise).otherTexts.some(matchesQuery),
    ),
  ]);
  if (matches.size > 0) return [...matches];

  return new Fuse(visibleExercises, FUSE_OPTIONS).search(query.trim()).map(({ item }) => item);
}
