import { SPOTTER_CALLS } from '../vocabulary/commandPhrases';
import { listGroupNumbers } from './groupSets';
import { findRemarks } from './removeRemarks';
import { hasType, isNumber } from './tokens';

function isWholeSet(draft) {
  return Boolean(draft.reps && (draft.weight || draft.setCount));
}

function hasLabel(draft) {
  return listGroupNumbers(draft).some((number) => number.isLabelled);
}

function hasRecognizedName(draft) {
  return draft.name !== null && !draft.name.isUnrecognized;
}

/** Tests for words before the last number that lifters do not put around a set. */
function hasOtherTalk(tokens) {
  const lastNumberIndex = tokens.map(isNumber).lastIndexOf(true);
  const endIndex = lastNumberIndex < 0 ? tokens.length : lastNumberIndex + 2;
  return tokens.slice(0, endIndex).some((token, index) => {
    if (token.type === 'remark')
      return (
        hasType(token.tokens[0], ['aside', 'negation']) &&
        index < lastNumberIndex + (lastNumberIndex < 0 ? endIndex + 1 : 0)
      );
    return (
      token.type === 'unknown' ||
      (token.type === 'common' && (lastNumberIndex < 0 || index < lastNumberIndex))
    );
  });
}

/** "One two three four" and "three, two, one". */
function isCounting(tokens) {
  const numbers = tokens.filter(isNumber);
  if (
    numbers.length < 3 ||
    numbers.some((number) => number.role) ||
    tokens.some((token) => hasType(token, ['name', 'for', 'at', 'sameWeight']))
  )
    return false;
  const hasStep = (step) =>
    numbers.every((number, index) => number.value === numbers[0].value + step * index);
  return hasStep(1) || (hasStep(-1) && numbers[numbers.length - 1].value <= 1);
}

export function isCardio(draft) {
  return draft.name?.untrackedKind === 'cardio';
}

/** "Three plates" and "the bar plus 20" count plates. "A 25 pound plate" is a weight. */
function countsPlates(tokens) {
  const hasTotal = tokens.some((token) => isNumber(token) && !token.isBar && token.value > 55);
  return tokens.some((token, index) => {
    if (token.isBar) return tokens[index + 1]?.text === 'plus';
    return token.type === 'plates' && !hasTotal;
  });
}

/** Returns `cardio`, `bodyweight` or `plates` if the transcript is about one of them, or else null. */
export function findUnsupportedReason(tokens, drafts) {
  const liftDrafts = drafts.filter((draft) => !isCardio(draft));
  const hasDistance =
    findRemarks(tokens, 'distance').length > 0 &&
    !drafts.some((draft) => draft.reps || draft.weight);
  const hasCardioName = liftDrafts.length < drafts.length;
  if (
    (hasCardioName || hasDistance) &&
    !liftDrafts.some((draft) => isWholeSet(draft) || (draft.reps && hasLabel(draft)))
  )
    return 'cardio';
  if (countsPlates(tokens)) return 'plates';

  const isUnloaded = (draft) => draft.name?.untrackedKind === 'bodyweight' && !draft.weight;
  const namesBodyweight = tokens.some((token) => token.type === 'bodyweight');
  const hasLoadedLift = liftDrafts.some(
    (draft) => draft.name?.exercise && draft.weight && draft.reps,
  );
  return (namesBodyweight && !hasLoadedLift) || liftDrafts.every(isUnloaded) ? 'bodyweight' : null;
}

/** Tests whether the transcript describes a set, as opposed to conversation that contains a number. */
export function describesSet(tokens, drafts) {
  if (isCounting(tokens)) return false;
  const isPlain = !hasOtherTalk(tokens);
  const hasCommonWords = tokens.some((token) => token.type === 'common');
  return drafts.some((draft) => {
    if (listGroupNumbers(draft).length === 0)
      return isPlain && Boolean(draft.name ? draft.name.exercise : draft.repeatsReps);
    if (hasRecognizedName(draft)) return isPlain || Boolean(draft.reps) || hasLabel(draft);
    if (isWholeSet(draft) && !hasLabel(draft)) {
      const hasPlainNumbers =
        !draft.name && !listGroupNumbers(draft).some(({ isGuess }) => isGuess);
      return hasPlainNumbers || !hasCommonWords;
    }
    if (isWholeSet(draft)) return true;
    if (draft.reps && hasLabel(draft)) return true;
    return isPlain && !draft.name && Boolean(draft.reps || draft.weight || draft.repeatsReps);
  });
}

/**
 * Tests whether a set was clearly said to the app: an exercise with a number, or a follow-up with
 * no other talk. A lone number or "one more" could come from anyone in the gym.
 */
export function isAddressedToApp(words, tokens, drafts) {
  if (SPOTTER_CALLS.has(words.filter((word) => word !== ',').join(' '))) return false;
  const isPlain = !hasOtherTalk(tokens);
  const isOnlyNumbers = tokens.every((token) => hasType(token, ['number', 'comma', 'more']));
  return drafts.some((draft) => {
    const numbers = listGroupNumbers(draft);
    if (numbers.length === 0) return isPlain && draft.repeatsReps;
    // "Two more sets" is also what a lifter tells someone who is waiting.
    if (!draft.reps && !draft.weight && !draft.name) return false;
    if (isWholeSet(draft) && (hasRecognizedName(draft) || hasLabel(draft))) return true;
    if (!isPlain) return Boolean(draft.name?.exercise) && hasLabel(draft);
    const isBare =
      isOnlyNumbers && !hasLabel(draft) && !(draft.weight && draft.reps && !draft.weight.isGuess);
    return !isBare && draft.name?.isUnrecognized !== true;
  });
}

/** Tests whether a correction contains nothing but its new values. */
export function isPlainCorrection(tokens) {
  return !hasOtherTalk(tokens);
}
