import { findUntrackedKindOfWords } from '../../exercise/findUntrackedKind';
import { UNTRACKED_EQUIPMENT } from '../../exercise/untrackedNames';
import { EVERYDAY_NAMES, MOVEMENT_WORDS } from '../vocabulary/nameWords';
import { isStyleOnly } from './createNameMatcher';
import { countNumbers, hasType, isNumber, skipTokens, splitBefore } from './tokens';

/** Bounds the time spent in Fuse on a transcript with many unknown words. */
const MAX_GUESS_COUNT = 2;
const NAME_TYPES = ['name', 'unknown'];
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
    const isAmongTalk =
      name.unknownWords.length === name.words.length && runs[runIndex - 1]?.[0].type === 'common';
    const canGuess = !isAmongTalk && guessCount < MAX_GUESS_COUNT;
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

/** Returns the tokens from `index` up to the nearest exercise, in the direction of `step`. */
function listUntilExercise(tokens, index, step) {
  const result = [];
  for (let next = index + step; tokens[next] && tokens[next].type !== 'exercise'; next += step) {
    result.push(tokens[next]);
  }
  return result;
}

/** Tests whether the words at `index` stand where a lifter puts the name of an exercise. */
function isInNamePosition(tokens, index) {
  const previous = tokens[skipTokens(tokens, index - 1, ['filler'], -1)];
  const next =
    tokens[
      skipTokens(tokens, index + 1, [
        'filler',
        'comma',
        'at',
        'for',
        'by',
        'warmup',
        'setMarker',
        'set',
        'of',
      ])
    ];
  const followsNumber = isNumber(tokens[index - 1]) || hasType(previous, ['on', 'of']);
  return (
    followsNumber || hasType(next, ['number', 'repeat', 'sameWeight', 'weight', 'sets', 'reps'])
  );
}

/** An unknown name must not inherit the current exercise, nor the one named before it. */
function isUnknownExercise(tokens, index, hasExercise) {
  if (isStyleOnly(tokens[index].words)) return false;
  if (!hasExercise) {
    const isLeading = !tokens.slice(0, index).some(isNumber);
    const isPlainRemark =
      !isLeading &&
      tokens[index].unknownWords.length === 0 &&
      !tokens[index].untrackedKind &&
      tokens[index + 1]?.type === 'common';
    return (
      !isPlainRemark &&
      (isInNamePosition(tokens, index) || (isLeading && tokens[index - 1]?.type !== 'common'))
    );
  }
  const before = listUntilExercise(tokens, index, -1);
  const after = listUntilExercise(tokens, index, 1);
  const startsOwnSet = isInNamePosition(tokens, index) && countNumbers(after) >= 2;
  if (before.length === index)
    return startsOwnSet && countNumbers(tokens) - countNumbers(after) >= 2;
  const endsOwnSet = tokens[index - 1].type === 'of' && countNumbers(before) >= 3;
  return endsOwnSet || (startsOwnSet && countNumbers(before) >= 2);
}

/** After the numbers, "nice and clean" and "my biceps" are remarks. */
function isTrailingRemark(tokens, index) {
  if (!EVERYDAY_NAMES.has(tokens[index].text)) return false;
  // "5k run"
  if (isNumber(tokens[index - 1]) && countNumbers(tokens) === 1) return false;
  const isIntroduced = hasType(tokens[index - 1], ['on', 'of', 'for']);
  const numberCount = countNumbers(tokens.slice(0, index));
  return (
    !isIntroduced &&
    numberCount > 0 &&
    (numberCount === countNumbers(tokens) || tokens[index + 1]?.type === 'reps')
  );
}

/**
 * Joins adjacent name words and unknown words into one token. It is an `exercise` if it names one,
 * with no `candidates` when the name is unknown. Otherwise it is a `fragment`, such as "dumbbells".
 */
export function markExercises(tokens, matcher) {
  const marked = joinNameRuns(tokens, matcher).map((token, index, all) =>
    token.type === 'exercise' && isTrailingRemark(all, index)
      ? { type: 'common', text: token.text }
      : token,
  );
  let hasExercise = marked.some((token) => token.type === 'exercise');
  marked.forEach((token, index) => {
    if (token.type !== 'fragment' || !isUnknownExercise(marked, index, hasExercise)) return;
    marked[index] = { ...token, type: 'exercise', isUnrecognized: token.untrackedKind === null };
    hasExercise = true;
  });
  return marked;
}
