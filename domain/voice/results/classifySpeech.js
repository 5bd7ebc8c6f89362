import { listGroupNumbers } from '../sets/numberGroups';
import {
  countNumbers,
  findLastIndex,
  findPrevious,
  hasType,
  includesType,
  isNumber,
} from '../tokens';
import { SPOTTER_CALLS } from '../vocabulary/commandPhrases';
import { findRemarks } from '../remarks/removeRemarks';

const MAX_PLATE_WEIGHT = 55;

function isWholeSet(draft) {
  return Boolean(draft.reps && (draft.weight || draft.setCount));
}

function hasLabel(draft) {
  return listGroupNumbers(draft).some((number) => number.isLabelled);
}

function hasRecognizedName(draft) {
  return draft.name !== null && !draft.name.isUnrecognized;
}

function isFreeText(token) {
  if (token.type === 'remark') return hasType(token.tokens[0], ['offTopic', 'request', 'negation']);
  return hasType(token, ['unknown', 'common']);
}

/** Tests whether only a lifter's usual words lead up to the last number. A remark may follow it. */
export function isPlainSpeech(tokens) {
  const lastNumberIndex = findLastIndex(tokens, isNumber);
  if (lastNumberIndex < 0) return !tokens.some(isFreeText);
  // In "99 problems" the number counts something else.
  const countsUnknownWord = tokens[lastNumberIndex + 1]?.type === 'unknown';
  return !countsUnknownWord && !tokens.slice(0, lastNumberIndex).some(isFreeText);
}

/** "One two three four" and "three, two, one". */
function isCounting(tokens) {
  const numbers = tokens.filter(isNumber);
  const hasSetWords =
    numbers.some(({ role }) => role) || includesType(tokens, ['name', 'for', 'at', 'sameWeight']);
  if (numbers.length < 3 || hasSetWords) return false;
  const hasStep = (step) =>
    numbers.every(({ value }, index) => value === numbers[0].value + step * index);
  return hasStep(1) || (hasStep(-1) && numbers[numbers.length - 1].value <= 1);
}

export function isCardio(draft) {
  return draft.name?.untrackedKind === 'cardio';
}

export function isRepeat(draft) {
  return draft.repeatsReps && !draft.reps && !draft.weight;
}

function isAboutCardio(tokens, drafts) {
  const isLift = (draft) =>
    !isCardio(draft) && (isWholeSet(draft) || (draft.reps && hasLabel(draft)));
  if (drafts.some(isCardio)) return !drafts.some(isLift);
  return (
    findRemarks(tokens, 'distance').length > 0 &&
    !drafts.some((draft) => draft.reps || draft.weight)
  );
}

/** "Three plates" and "the bar plus 20" leave the total unsaid, unlike "225 with bumper plates". */
function isAboutPlates(tokens) {
  const addsToBar = (token, index) =>
    (token.isBar || token.type === 'bar') &&
    [findPrevious(tokens, index), tokens[index + 1]].some((other) => other?.text === 'plus');
  if (tokens.some(addsToBar)) return true;
  const hasTotal = tokens.some((token) => isNumber(token) && token.value > MAX_PLATE_WEIGHT);
  return includesType(tokens, ['plates']) && !hasTotal;
}

/** Tells "squat two plates for five" from "are those your plates". */
export function isSetInPlates(tokens, drafts) {
  const hasSetWords = drafts.some((draft) => draft.name?.exercise) || countNumbers(tokens) >= 2;
  return hasSetWords && tokens.some(isNumber) && isPlainSpeech(tokens);
}

function isAboutBodyweight(tokens, drafts) {
  if (drafts.every((draft) => draft.name?.untrackedKind === 'bodyweight' && !draft.weight)) {
    return true;
  }
  const hasLoadedLift = drafts.some((draft) => draft.name?.exercise && draft.weight && draft.reps);
  return includesType(tokens, ['bodyweight']) && !hasLoadedLift;
}

/** Returns `cardio`, `plates` or `bodyweight` if the transcript is about one of them, or else null. */
export function findUnsupportedReason(tokens, drafts) {
  if (isAboutCardio(tokens, drafts)) return 'cardio';
  if (isAboutPlates(tokens)) return 'plates';
  return isAboutBodyweight(tokens, drafts) ? 'bodyweight' : null;
}

/** Tests whether the transcript describes a set, as opposed to conversation with a number in it. */
export function describesSet(tokens, drafts) {
  if (isCounting(tokens)) return false;
  const isPlain = isPlainSpeech(tokens);
  return drafts.some((draft) => {
    const numbers = listGroupNumbers(draft);
    if (numbers.length === 0) {
      return isPlain && Boolean(draft.name ? draft.name.exercise : draft.repeatsReps);
    }
    if (hasRecognizedName(draft)) return isPlain || Boolean(draft.reps) || hasLabel(draft);
    if (draft.reps && hasLabel(draft)) return true;
    if (isWholeSet(draft)) {
      // "See you at 7:30" and "I paid 50 for 2 tickets" need a guess to be read as a set.
      const needsGuess = draft.name !== null || numbers.some(({ isGuess }) => isGuess);
      return !needsGuess || !includesType(tokens, ['common']);
    }
    return isPlain && !draft.name && Boolean(draft.reps || draft.weight || draft.repeatsReps);
  });
}

/**
 * Tests whether a set was clearly said to the app: an exercise with a number, or a follow-up with
 * no other talk. A lone number or "one more" could come from anyone in the gym.
 */
export function isAddressedToApp(words, tokens, drafts) {
  if (SPOTTER_CALLS.has(words.filter((word) => word !== ',').join(' '))) return false;
  const isPlain = isPlainSpeech(tokens);
  const isOnlyNumbers = tokens.every((token) => hasType(token, ['number', 'comma', 'more']));
  return drafts.some((draft) => {
    const numbers = listGroupNumbers(draft);
    if (numbers.length === 0) return isPlain && draft.repeatsReps;
    // "Two more sets" is also what a lifter tells someone who is waiting.
    if (!draft.reps && !draft.weight && !draft.name) return false;
    const hasStructure =
      hasLabel(draft) || (hasRecognizedName(draft) && numbers.some(({ link }) => link));
    if (isWholeSet(draft) && hasStructure) return true;
    if (!isPlain) return Boolean(draft.name?.exercise) && hasLabel(draft);
    if (draft.name?.isUnrecognized) return false;
    // "Working 9 to 5" reads as two sets of reps.
    if (drafts.length > 1 && !draft.name && numbers.every(({ isUnlinked }) => isUnlinked))
      return false;
    return !isOnlyNumbers || hasLabel(draft) || (isWholeSet(draft) && !draft.weight?.isGuess);
  });
}
