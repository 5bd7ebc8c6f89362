import { getDisplayWeight } from '../../training/weight';
import { WORKING_SET_WORDS } from '../vocabulary/grammarPhrases';
import { assignRoles } from './assignRoles';
import { chooseExercise } from './chooseExercise';
import { groupSets, listGroupNumbers } from './groupSets';
import { linkNumbers } from './linkNumbers';
import { markExercises } from './markExercises';
import { splitByExercise } from './splitClauses';
import { BOUNDARY_TYPES, findLoneUnit, hasType, isNumber, skipTokens, splitBefore } from './tokens';

/**
 * A draft is one entry as it was spoken, before the context fills its gaps:
 * - `name`: the result of `chooseExercise`, or null;
 * - `setCount`, `reps`, `weight`: number tokens, each optional;
 * - `isWarmup`, `repeatsReps`: whether "warm-up" or "same again" applies to it;
 * - `unknownWords`: words that may change its meaning.
 */

const FIRST_SET_MARKERS = ['first', '1st', 'set 1'];
const EXTRA_SET_MARKERS = ['next', 'top', 'work', 'back'];

/** Returns `first` or `later` for a marker that refers to one of the counted sets, or else null. */
function classifySetMarker(tokens, index) {
  const { text } = tokens[index];
  const followsThen = tokens[skipTokens(tokens, index - 1, ['filler'], -1)]?.type === 'then';
  if (followsThen || EXTRA_SET_MARKERS.some((marker) => text.startsWith(marker))) return null;
  return FIRST_SET_MARKERS.some((marker) => text.startsWith(marker)) ? 'first' : 'later';
}

/** Returns the index of the number that the word at `index` describes, or -1. */
function findDescribedNumber(clause, index) {
  const nextIndex = clause.findIndex((token, other) => other > index && isNumber(token));
  const previousIndex = clause.slice(0, index).map(isNumber).lastIndexOf(true);
  if (nextIndex < 0 || previousIndex < 0) return Math.max(nextIndex, previousIndex);
  const hasBoundary = (start, end) =>
    clause.slice(start + 1, end).some((token) => hasType(token, BOUNDARY_TYPES));
  // "135 for 10 warm-up, then 225" and "8 on the last set, ..." look back.
  const looksBack =
    clause[index].type === 'warmup'
      ? !hasBoundary(previousIndex, index) ||
        clause.slice(index, nextIndex).some((token) => token.type === 'then')
      : clause[skipTokens(clause, index - 1, ['filler'], -1)].type === 'on' &&
        !hasBoundary(previousIndex, index);
  return looksBack ? previousIndex : nextIndex;
}

/** "Warm-up sets" and a later "working set" extend a warm-up over the sets that follow it. */
function listWarmupIndexes(clause, index) {
  const firstIndex = findDescribedNumber(clause, index);
  const rest = clause.slice(firstIndex + 1);
  const isPlural = clause[index].text.endsWith('s') || clause[index + 1]?.type === 'sets';
  const workingOffset = rest.findIndex((token) => WORKING_SET_WORDS.has(token.text));
  if (firstIndex < index || (!isPlural && workingOffset < 0)) return [firstIndex];
  const endOffset =
    workingOffset >= 0 ? workingOffset : rest.findIndex((token) => token.type === 'then');
  const warmups = endOffset < 0 ? rest : rest.slice(0, endOffset);
  // "Then 225 for 5 working" names its set afterwards.
  const thenOffset = rest.slice(warmups.length).some(isNumber)
    ? -1
    : warmups.findIndex((token) => token.type === 'then');
  return [
    firstIndex,
    ...warmups
      .slice(0, thenOffset < 0 ? undefined : thenOffset)
      .map((_, offset) => firstIndex + 1 + offset),
  ];
}

/** Returns the numbers of `clause`, each with its `position` and the markers that describe it. */
function listNumbers(clause) {
  const warmupIndexes = new Set();
  const setMarkers = new Map();
  clause.forEach((token, index) => {
    if (token.type === 'warmup') {
      listWarmupIndexes(clause, index).forEach((numberIndex) => warmupIndexes.add(numberIndex));
    } else if (hasType(token, ['setMarker', 'lastSetWas'])) {
      setMarkers.set(findDescribedNumber(clause, index), classifySetMarker(clause, index));
    }
  });
  return clause.flatMap((token, position) =>
    isNumber(token)
      ? {
          ...token,
          position,
          isWarmup: warmupIndexes.has(position),
          setMarker: setMarkers.get(position),
        }
      : [],
  );
}

/** Unknown words matter beside the numbers or the name. After the set they are a remark. */
function listUnknownWords(clause) {
  const lastNumberIndex = clause.map(isNumber).lastIndexOf(true);
  const hasName = clause.some((token) => token.type === 'exercise');
  return clause.flatMap((token, index) => {
    if (token.type === 'doubt') return token.text;
    if (token.type === 'remark' && token.tokens.some((part) => part.type === 'percent'))
      return 'percent';
    if (token.type !== 'fragment' || token.unknownWords.length === 0) return [];
    const [previous, next] = [clause[index - 1], clause[index + 1]];
    if (index < lastNumberIndex) {
      return !hasName || [previous, next].some((other) => hasType(other, ['number', 'exercise']))
        ? token.text
        : [];
    }
    const followsBareNumber = isNumber(previous) && !previous.role && previous.link === null;
    return followsBareNumber || (!hasName && previous?.type === 'comma' && next === undefined)
      ? token.text
      : [];
  });
}

/** "225 for 5, then same again" has a second set; "225 for 5 again" has one. */
function splitAtRepeats(clause) {
  return splitBefore(clause, (token, index) => {
    const previous = clause[skipTokens(clause, index - 1, ['filler'], -1)];
    const startsSet = previous?.type === 'then' || previous?.text === 'and';
    return token.type === 'repeat' && startsSet && clause.slice(0, index).some(isNumber);
  });
}

function readClause(clause, name, exercise, context) {
  const lastSet = context.lastSets.find((set) => set.exerciseId === exercise?.id);
  const numbers = assignRoles(listNumbers(clause), {
    lastWeight: lastSet ? getDisplayWeight(lastSet, context.unit) : null,
    isDumbbell: exercise?.equipment === 'dumbbell',
  });
  const repeatsReps =
    clause.some((token) => hasType(token, ['repeat', 'sameReps'])) ||
    numbers.some((number) => number.role === 'setCount' && number.direction > 0);
  const unknownWords = listUnknownWords(clause);
  return groupSets(numbers).map((group, index) => ({
    ...group,
    weight: group.weight && { ...group.weight, unit: group.weight.unit ?? findLoneUnit(clause) },
    name,
    repeatsReps,
    isWarmup:
      numbers.length === 0
        ? clause.some((token) => token.type === 'warmup')
        : listGroupNumbers(group).some((number) => number.isWarmup),
    unknownWords: index === 0 ? unknownWords : [],
  }));
}

/** Reads the drafts in `tokens`. `impliedExercise` applies where no exercise is named. */
export function readDrafts(tokens, impliedExercise, matcher, context) {
  return splitByExercise(linkNumbers(markExercises(tokens, matcher))).flatMap((clause) => {
    const name = chooseExercise(clause, impliedExercise, matcher, context);
    const exercise = name ? name.exercise : impliedExercise;
    return splitAtRepeats(clause).flatMap((part) => readClause(part, name, exercise, context));
  });
}
