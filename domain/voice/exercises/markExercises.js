import { findUntrackedKindOfWords } from '../../exercise/findUntrackedKind';
import { UNTRACKED_EQUIPMENT } from '../../exercise/untrackedNames';
import { ROLES } from '../sets/numberGroups';
import {
  countNumbers,
  findLastIndex,
  findNext,
  findPrevious,
  hasType,
  includesType,
  isNumber,
  isTrailingTag,
  LINK_TYPES,
  skipTokens,
  splitBefore,
} from '../tokens';
import {
  ADJECTIVE_NAMES,
  EVERYDAY_NAMES,
  MOVEMENT_WORDS,
  NAME_PREFIXES,
} from '../vocabulary/nameWords';
import { isBodyPartOnly, isStyleOnly } from './createNameMatcher';

/** Bounds the time spent in Fuse on a transcript with many unknown words. */
const MAX_GUESS_COUNT = 2;
const NAME_TYPES = ['name', 'unknown'];
const NAME_GAP_TYPES = [...LINK_TYPES, 'filler', 'comma', 'warmup', 'setMarker', 'set'];
const SET_START_TYPES = ['number', 'repeat', 'sameWeight', 'weight', 'sets', 'reps'];
const EQUIPMENT_WORDS = new Set(Object.values(UNTRACKED_EQUIPMENT).flat());

function createNameToken(run, matcher) {
  const words = run.flatMap((token) => token.words);
  const candidates = matcher.findCandidates(words);
  const untrackedKind = candidates.length > 0 ? null : findUntrackedKindOfWords(words);
  const isExercise =
    candidates.length > 0 ||
    words.some((word) => MOVEMENT_WORDS.has(word)) ||
    (untrackedKind !== null && !words.every((word) => EQUIPMENT_WORDS.has(word)));
  return {
    type: isExercise ? 'exercise' : 'fragment',
    text: run.map((token) => token.text).join(' '),
    words,
    unknownWords: run.filter((token) => token.type === 'unknown').flatMap((token) => token.words),
    candidates,
    untrackedKind,
    isGuess: run.some((token) => token.isGuess),
  };
}

/** In "bench sucked" the unknown word follows a complete name, so it does not change the exercise. */
function splitTrailingUnknownWords(run, matcher) {
  const nameLength = skipTokens(run, run.length - 1, ['unknown'], -1) + 1;
  if (nameLength === 0 || nameLength === run.length) return null;
  const name = createNameToken(run.slice(0, nameLength), matcher);
  return name.candidates.length > 0
    ? [name, createNameToken(run.slice(nameLength), matcher)]
    : null;
}

function joinNameRuns(tokens, matcher) {
  const runs = splitBefore(
    tokens,
    (token, index) => !hasType(token, NAME_TYPES) || !hasType(tokens[index - 1], NAME_TYPES),
  );
  let guessCount = 0;
  return runs.flatMap((run, runIndex) => {
    if (!hasType(run[0], NAME_TYPES)) return run;
    const name = createNameToken(run, matcher);
    if (name.candidates.length > 0 || name.unknownWords.length === 0) return name;

    // A word among other talk is not guessed to be an exercise: "that was a slog".
    const isInFreeText =
      name.unknownWords.length === name.words.length && runs[runIndex - 1]?.[0].type === 'common';
    const canGuess = !isInFreeText && guessCount < MAX_GUESS_COUNT;
    if (canGuess) guessCount += 1;
    const words = canGuess ? matcher.guessName(name.words, name.unknownWords) : null;
    if (!words) return splitTrailingUnknownWords(run, matcher) ?? name;
    return {
      ...name,
      type: 'exercise',
      words,
      unknownWords: [],
      candidates: matcher.findCandidates(words),
      isGuess: true,
    };
  });
}

/** Counts the numbers from `index` to the nearest exercise, in the direction of `step`. */
function countNumbersUntilExercise(tokens, index, step) {
  let count = 0;
  for (let next = index + step; tokens[next] && tokens[next].type !== 'exercise'; next += step) {
    if (isNumber(tokens[next])) count += 1;
  }
  return count;
}

function followsNamePrefix(tokens, index) {
  return (
    hasType(findPrevious(tokens, index), ['on', 'of', 'for']) ||
    NAME_PREFIXES.has(tokens[index - 1]?.text)
  );
}

/** Tests whether the words at `index` stand where a lifter puts the name of an exercise. */
function isInNamePosition(tokens, index) {
  return (
    isNumber(tokens[index - 1]) ||
    followsNamePrefix(tokens, index) ||
    hasType(findNext(tokens, index, NAME_GAP_TYPES), SET_START_TYPES)
  );
}

/** "Chest 135 for 10" and "135 for 10 on legs" stand for an exercise, unlike "back to 135". */
function isBodyPartAsName(tokens, index) {
  const leadsSet = index === 0 && isNumber(findNext(tokens, index, ['comma']));
  return (
    isBodyPartOnly(tokens[index].words) && (leadsSet || hasType(tokens[index - 1], ['on', 'for']))
  );
}

/** With no other name in the transcript, a fragment is the name unless it reads as a remark. */
function isOnlyName(tokens, index) {
  if (countNumbersUntilExercise(tokens, index, -1) === 0) {
    return isInNamePosition(tokens, index) || tokens[index - 1]?.type !== 'common';
  }
  const { words, unknownWords, untrackedKind } = tokens[index];
  if (untrackedKind) return true;
  if (unknownWords.length > 0) return isInNamePosition(tokens, index);
  // "225 for 5 shoulder hurts"
  if (tokens[index + 1]?.type === 'common') return false;
  return (
    isInNamePosition(tokens, index) || (isTrailingTag(tokens, index) && !isBodyPartOnly(words))
  );
}

/** Beside a known name, a fragment is another name only if both have a whole set of numbers. */
function isFurtherName(tokens, index) {
  if (!isInNamePosition(tokens, index)) return false;
  const countBefore = countNumbersUntilExercise(tokens, index, -1);
  const countAfter = countNumbersUntilExercise(tokens, index, 1);
  if (index < tokens.findIndex((token) => token.type === 'exercise')) {
    return countAfter >= 2 && countNumbers(tokens) - countAfter >= 2;
  }
  // "Bench 225 for 5 and 3 sets of zorbs" and "bench 225 for 5, then 50 for 10 on zorbs"
  const ownsLastSet =
    followsNamePrefix(tokens, index) && countBefore >= (tokens[index - 1].type === 'of' ? 3 : 4);
  return ownsLastSet || (countBefore >= 2 && countAfter >= 2);
}

/** After the numbers, "nice and clean" and "my biceps" are remarks. */
function isTrailingRemark(tokens, index) {
  if (!EVERYDAY_NAMES.has(tokens[index].text)) return false;
  // "5k run"
  if (isNumber(tokens[index - 1]) && countNumbers(tokens) === 1) return false;
  const isIntroduced =
    hasType(tokens[index - 1], ['on', 'of', 'for']) ||
    (isTrailingTag(tokens, index) && !ADJECTIVE_NAMES.has(tokens[index].text));
  const numberCount = countNumbers(tokens.slice(0, index));
  return (
    !isIntroduced &&
    numberCount > 0 &&
    (numberCount === countNumbers(tokens) || tokens[index + 1]?.type === 'reps')
  );
}

/** The last word of "curls 30 pounds 10 reps hammer" completes the name before the set. */
function isTrailingVariant(tokens, index, matcher) {
  const nameIndex = findLastIndex(tokens, ({ type }) => type === 'exercise', 0, index);
  if (nameIndex < 0 || !isNumber(findPrevious(tokens, index, ['comma']))) return false;
  const between = tokens.slice(nameIndex, index);
  const isOneSet = countNumbers(between) <= ROLES.length && !includesType(between, ['then']);
  return (
    isOneSet &&
    countNumbersUntilExercise(tokens, index, 1) === 0 &&
    matcher.findCandidates([...tokens[nameIndex].words, ...tokens[index].words]).length > 0
  );
}

/**
 * Joins adjacent name words and unknown words into one token. It is an `exercise` if it names one,
 * with no `candidates` when the name is unknown. Otherwise it is a `fragment`, such as "dumbbells".
 */
export function markExercises(tokens, matcher) {
  const marked = joinNameRuns(tokens, matcher).map((token, index, all) => {
    if (token.type !== 'exercise') return token;
    if (isTrailingRemark(all, index)) return { type: 'common', text: token.text };
    return isTrailingVariant(all, index, matcher) ? { ...token, type: 'fragment' } : token;
  });
  let hasExercise = includesType(marked, ['exercise']);
  marked.forEach((token, index) => {
    if (token.type !== 'fragment') return;
    if (isStyleOnly(token.words) && !isBodyPartAsName(marked, index)) return;
    // An unknown name must not inherit the current exercise, nor the one named before it.
    const isName = hasExercise ? isFurtherName(marked, index) : isOnlyName(marked, index);
    if (!isName) return;
    marked[index] = { ...token, type: 'exercise', isUnrecognized: token.untrackedKind === null };
    hasExercise = true;
  });
  return marked;
}
