import {
  BOUNDARY_TYPES,
  findLastIndex,
  findPrevious,
  hasType,
  includesType,
  isNumber,
} from '../tokens';
import { WORKING_SET_WORDS } from '../vocabulary/grammarPhrases';

const FIRST_SET_PREFIXES = ['first', '1st', 'set 1'];
const FURTHER_SET_PREFIXES = ['next', 'top', 'work', 'back'];

function findIndexAfter(tokens, startIndex, predicate) {
  return tokens.findIndex((token, index) => index > startIndex && predicate(token));
}

/** Returns `first` or `later` for a marker that refers to one of the counted sets, or else null. */
function classifySetMarker(clause, index) {
  const startsWith = (prefix) => clause[index].text.startsWith(prefix);
  if (findPrevious(clause, index)?.type === 'then' || FURTHER_SET_PREFIXES.some(startsWith)) {
    return null;
  }
  return FIRST_SET_PREFIXES.some(startsWith) ? 'first' : 'later';
}

/** Returns the index of the number that the marker at `index` describes, or -1. */
function findDescribedNumber(clause, index) {
  const nextIndex = findIndexAfter(clause, index, isNumber);
  const previousIndex = findLastIndex(clause, isNumber, 0, index);
  if (nextIndex < 0 || previousIndex < 0) return Math.max(nextIndex, previousIndex);

  const isAttached = !includesType(clause.slice(previousIndex, index), BOUNDARY_TYPES);
  if (clause[index].type === 'warmup') {
    // "135 for 10 warm-up, 225 for 5" and "135 for 10, warm-up, then 225 for 5"
    const precedesThen = includesType(clause.slice(index, nextIndex), ['then']);
    return isAttached || precedesThen ? previousIndex : nextIndex;
  }
  // "8 on the first set, then 6"
  return isAttached && findPrevious(clause, index).type === 'on' ? previousIndex : nextIndex;
}

/** Returns the range of a warm-up: one set, or all up to the working sets if it announces several. */
function findWarmupRange(clause, index) {
  const startIndex = findDescribedNumber(clause, index);
  const workingIndex = findIndexAfter(clause, startIndex, ({ text }) =>
    WORKING_SET_WORDS.has(text),
  );
  const isPlural = clause[index].text.endsWith('s') || clause[index + 1]?.type === 'sets';
  if (startIndex < index || (!isPlural && workingIndex < 0)) return [startIndex, startIndex + 1];

  const announcesWorkingSets =
    workingIndex >= 0 && findIndexAfter(clause, workingIndex, isNumber) >= 0;
  if (announcesWorkingSets) return [startIndex, workingIndex];
  const thenIndex = findIndexAfter(clause, startIndex, ({ type }) => type === 'then');
  if (thenIndex >= 0) return [startIndex, thenIndex];
  return [startIndex, isPlural ? clause.length : startIndex + 1];
}

/** Returns the numbers of `clause`, each with its `position`, `isWarmup` and `setMarker`. */
export function listNumbers(clause) {
  const warmupRanges = [];
  const setMarkers = new Map();
  clause.forEach((token, index) => {
    if (token.type === 'warmup') {
      warmupRanges.push(findWarmupRange(clause, index));
    } else if (hasType(token, ['setMarker', 'lastSetWas'])) {
      setMarkers.set(findDescribedNumber(clause, index), classifySetMarker(clause, index));
    }
  });
  return clause.flatMap((token, position) => {
    if (!isNumber(token)) return [];
    const isWarmup = warmupRanges.some(([start, end]) => position >= start && position < end);
    return { ...token, position, isWarmup, setMarker: setMarkers.get(position) };
  });
}
